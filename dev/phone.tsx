import { registerApp } from '@tickover/mobile/src/registerApp';
import { createDeviceServices } from '@tickover/mobile/src/services/createDeviceServices';
import { readAppConfig } from '@tickover/mobile/src/services/readAppConfig';
import Constants from 'expo-constants';

import { AppWithPaymentSheet } from './fakes/billing/AppWithPaymentSheet';
import { createInteractiveBilling } from './fakes/billing/interactiveBilling';
import { addSimulatedAdapters } from './fakes/obd/addSimulatedAdapters';

/** A phone cannot reach the computer as `localhost`, so `apiUrl` takes the host that served the bundle. */
function applyMetroHost(apiUrl: string): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is missing: load this build from `npm run dev`');

  const url = new URL(apiUrl);
  url.hostname = new URL(`http://${hostUri}`).hostname;
  return url.origin;
}

const config = readAppConfig();
const services = createDeviceServices({ ...config, apiUrl: applyMetroHost(config.apiUrl) });

registerApp(
  {
    ...services,
    billing: createInteractiveBilling(services.keyValueStore),
    obdTransport: addSimulatedAdapters(services.obdTransport),
  },
  AppWithPaymentSheet,
);
