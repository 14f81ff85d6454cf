import type { ServerContext, ServerDependencies } from './context';
import { connectDatabase } from './database/connection';
import { serverModules } from './modules';

export function createContext(dependencies: ServerDependencies): ServerContext {
  return {
    ...dependencies,
    database: connectDatabase(dependencies.config, dependencies.logger),
    vehicleRemovedListeners: serverModules.flatMap((serverModule) => serverModule.onVehicleRemoved ?? []),
    userDataExporters: serverModules.flatMap((serverModule) => serverModule.exportUserData ?? []),
  };
}

export async function closeContext(context: ServerContext): Promise<void> {
  context.mailer.close();
  await context.database.$client.end();
}
