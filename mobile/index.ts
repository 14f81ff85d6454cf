import { registerApp } from './src/registerApp';
import { createDeviceServices } from './src/services/createDeviceServices';
import { readAppConfig } from './src/services/readAppConfig';

registerApp(createDeviceServices(readAppConfig()));
