import type { Environment } from './config';
import type { ServerContext } from './context';
import { createContext } from './createContext';
import { createLogger } from './logger';
import { systemClock } from './services/clock';
import { createDiskFileStorage } from './services/diskFileStorage';
import { createHttpVehicleRegister } from './services/httpVehicleRegister';
import { createSmtpMailer } from './services/smtpMailer';

export function createProductionContext(environment: Environment): ServerContext {
  return createContext({
    config: {
      databaseUrl: environment.DATABASE_URL,
      databasePoolSize: environment.DATABASE_POOL_SIZE,
      dataDirectory: environment.DATA_DIRECTORY,
      publicUrl: environment.PUBLIC_URL,
      trustedProxies: environment.TRUSTED_PROXIES,
      signInCodeSecret: environment.SIGN_IN_CODE_SECRET,
      signInClientLimit: environment.SIGN_IN_CLIENT_LIMIT,
      vehicleSyncConcurrency: environment.VEHICLE_SYNC_CONCURRENCY,
    },
    logger: createLogger(environment.LOG_LEVEL),
    clock: systemClock,
    fileStorage: createDiskFileStorage(environment.FILE_DIRECTORY),
    mailer: createSmtpMailer({ url: environment.SMTP_URL, from: environment.MAIL_FROM }),
    vehicleRegister: createHttpVehicleRegister({
      baseUrl: environment.VEHICLE_REGISTER_URL,
      apiKey: environment.VEHICLE_REGISTER_API_KEY,
    }),
  });
}
