import { accessSync, constants, mkdirSync } from 'node:fs';

import { STORES } from '@tickover/contracts/billing';

import type { Environment } from './config';
import type { ServerContext } from './context';
import { createContext } from './createContext';
import { createLogger } from './logger';
import { intentAnswerService } from './modules/ask/intentAnswerService';
import { systemClock } from './services/clock';
import { createDiskFileStorage } from './services/diskFileStorage';
import { createHttpCheckProvider } from './services/httpCheckProvider';
import { createHttpVehicleRegister } from './services/httpVehicleRegister';
import { createSmtpMailer } from './services/smtpMailer';
import { createAppStoreVerifier } from './services/stores/appStoreVerifier';
import { GOOGLE_ENDPOINTS } from './services/stores/googlePlayClient';
import { createGooglePlayVerifier } from './services/stores/googlePlayVerifier';
import {
  unconfiguredAppStoreVerifier,
  unconfiguredCheckProvider,
  unconfiguredGooglePlayVerifier,
} from './services/unconfiguredAdapters';

function createCheckProvider({ checkProvider }: Environment) {
  if (!checkProvider) return unconfiguredCheckProvider;
  return createHttpCheckProvider({
    baseUrl: checkProvider.CHECK_PROVIDER_URL,
    apiKey: checkProvider.CHECK_PROVIDER_API_KEY,
  });
}

function createAppStoreAdapter({ appStore }: Environment) {
  if (!appStore) return unconfiguredAppStoreVerifier;
  return createAppStoreVerifier({
    rootCertificate: appStore.APP_STORE_ROOT_CERTIFICATE,
    bundleId: appStore.APP_STORE_BUNDLE_ID,
    acceptsSandbox: appStore.APP_STORE_ACCEPT_SANDBOX,
  });
}

function createGooglePlayAdapter({ googlePlay }: Environment) {
  if (!googlePlay) return unconfiguredGooglePlayVerifier;
  return createGooglePlayVerifier({
    ...GOOGLE_ENDPOINTS,
    packageName: googlePlay.GOOGLE_PLAY_PACKAGE_NAME,
    clientEmail: googlePlay.GOOGLE_PLAY_CLIENT_EMAIL,
    privateKey: googlePlay.GOOGLE_PLAY_PRIVATE_KEY,
    clock: systemClock,
  });
}

/** Fails at start rather than at the first upload. */
function prepareFileDirectory(directory: string): void {
  try {
    mkdirSync(directory, { recursive: true });
    accessSync(directory, constants.W_OK);
  } catch (error) {
    throw new Error(`FILE_DIRECTORY is not writable: path=${directory}`, { cause: error });
  }
}

export function createProductionContext(environment: Environment): ServerContext {
  prepareFileDirectory(environment.FILE_DIRECTORY);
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
      stores: STORES.filter((store) => environment[store] !== undefined),
      hasCheckProvider: environment.checkProvider !== undefined,
    },
    logger: createLogger(environment.LOG_LEVEL),
    clock: systemClock,
    answerService: intentAnswerService,
    checkProvider: createCheckProvider(environment),
    fileStorage: createDiskFileStorage(environment.FILE_DIRECTORY),
    mailer: createSmtpMailer({ url: environment.SMTP_URL, from: environment.MAIL_FROM }),
    receiptVerifiers: {
      appStore: createAppStoreAdapter(environment),
      googlePlay: createGooglePlayAdapter(environment),
    },
    vehicleRegister: createHttpVehicleRegister({
      baseUrl: environment.VEHICLE_REGISTER_URL,
      apiKey: environment.VEHICLE_REGISTER_API_KEY,
    }),
  });
}
