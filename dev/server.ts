import { waitForShutdownSignal } from '@tickover/server/shutdown';

import { startFromEnvironment } from './server/startFromEnvironment';

const server = await startFromEnvironment();

await waitForShutdownSignal();
await server.stop();
