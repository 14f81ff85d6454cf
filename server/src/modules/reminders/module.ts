import type { ServerModule } from '../serverModule';
import { dispatchDueRemindersJob } from './jobs';
import { cancelVehicleReminders } from './queries';
import { registerReminderRoutes, registerUnsubscribeRoutes } from './routes';

export const remindersModule: ServerModule = {
  routes: registerReminderRoutes,
  publicRoutes: registerUnsubscribeRoutes,
  cronJobs: [dispatchDueRemindersJob],
  onVehicleRemoved: (transaction, vehicle) => cancelVehicleReminders(transaction, vehicle.id),
};
