import type { Environment } from './config';
import type { ServerContext } from './context';
import { createContext } from './createContext';
import { createLogger } from './logger';
import { systemClock } from './services/clock';
import { createDiskFileStorage } from './services/diskFileStorage';
import { createHttpCheckProvider } from './services/httpCheckProvider';
import { createHttpVehicleRegister } from './services/httpVehicleRegister';
import { createSmtpMailer } from './services/smtpMailer';
import { createAppStoreVerifier } from './services/stores/appStoreVerifier';
import { GOOGLE_ENDPOINTS } from './services/stores/googlePlayClient';
import { createGooglePlayVerifier } from './services/stores/googlePlayVerifier';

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
    checkProvider: createHttpCheckProvider({
      baseUrl: environment.CHECK_PROVIDER_URL,
      apiKey: environment.CHECK_PROVIDER_API_KEY,
    }),
    fileStorage: createDiskFileStorage(environment.FILE_DIRECTORY),
    mailer: createSmtpMailer({ url: environment.SMTP_URL, from: environment.MAIL_FROM }),
    receiptVerifiers: {
      appStore: createAppStoreVerifier({
        rootCertificate: environment.APP_STORE_ROOT_CERTIFICATE,
        bundleId: environment.APP_STORE_BUNDLE_ID,
        acceptsSandbox: environment.APP_STORE_ACCEPT_SANDBOX,
      }),
      googlePlay: createGooglePlayVerifier({
        ...GOOGLE_ENDPOINTS,
        packageName: environment.GOOGLE_PLAY_PACKAGE_NAME,
        clientEmail: environment.GOOGLE_PLAY_CLIENT_EMAIL,
        privateKey: environment.GOOGLE_PLAY_PRIVATE_KEY,
        clock: systemClock,
      }),
    },
    vehicleRegister: createHttpVehicleRegister({
      baseUrl: environment.VEHICLE_REGISTER_URL,
      apiKey: environment.VEHICLE_REGISTER_API_KEY,
    }),
  });
}
