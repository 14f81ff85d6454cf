import cors from '@fastify/cors';
import { buildApp } from '@tickover/server/app';
import { closeContext, createContext } from '@tickover/server/createContext';
import { migrateDatabase } from '@tickover/server/database/migrate';
import { startWorker } from '@tickover/server/jobs/startWorker';
import { createLogger } from '@tickover/server/logger';
import { intentAnswerService } from '@tickover/server/modules/ask/intentAnswerService';
import { systemClock, type Clock } from '@tickover/server/services/clock';
import { createDiskFileStorage } from '@tickover/server/services/diskFileStorage';
import { createSmtpMailer } from '@tickover/server/services/smtpMailer';

import { ensureDatabase, getStateDirectory, type DatabaseLocation } from './databases';
import { createDevConfig } from './devConfig';
import { FakeCheckProvider } from './fakes/fakeCheckProvider';
import { createFakeReceiptVerifiers } from './fakes/fakeReceiptVerifiers';
import { FakeVehicleRegister } from './fakes/fakeVehicleRegister';
import { registerDevRoutes } from './routes';
import { loadSampleData } from './sampleData';
import { TEST_LOGINS, type TestLogin } from './sampleData/account';
import { startSmtpInbox, type ReceivedEmail } from './smtpInbox';

export interface DevServerOptions extends DatabaseLocation {
  /** 0 selects a free port. */
  port: number;
  host?: string;
  withSampleData: boolean;
  /** A pino level. `silent` also stops emails from being printed. */
  logLevel?: string;
  clock?: Clock;
}

export interface DevServer {
  url: string;
  testLogins: TestLogin[];
  stop(): Promise<void>;
}

/** A sign-in email has its code in the subject, and a booking request has the garage's link in its text. */
function printEmail(email: ReceivedEmail): void {
  const bookingLink = /\S+\/booking-requests\/\S+/.exec(email.text ?? '')?.[0] ?? '';
  console.log(`Email to ${email.recipients.join(', ')}: ${email.subject} ${bookingLink}`.trim());
}

/** Runs the API, the worker and an SMTP inbox in this process, with a fake for each external service. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { port, host = '127.0.0.1', withSampleData, logLevel = 'warn', clock = systemClock } = options;

  const config = createDevConfig(await ensureDatabase(options));
  const inbox = await startSmtpInbox(logLevel === 'silent' ? undefined : printEmail);
  const vehicleRegister = new FakeVehicleRegister(clock);
  const checkProvider = new FakeCheckProvider(clock, vehicleRegister);
  const context = createContext({
    config,
    logger: createLogger(logLevel),
    clock,
    answerService: intentAnswerService,
    checkProvider,
    fileStorage: createDiskFileStorage(getStateDirectory(options, 'files')),
    mailer: createSmtpMailer({ url: inbox.url, from: 'Tickover <hello@tickover.example>' }),
    receiptVerifiers: createFakeReceiptVerifiers(),
    vehicleRegister,
  });

  const app = await buildApp(context, (rootApp) => {
    // The browser preview is served from another port.
    rootApp.register(cors, { origin: true, methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'] });
    rootApp.register(async (scope) =>
      registerDevRoutes(scope, { context, checkProvider, inbox, vehicleRegister }),
    );
  });

  async function closeResources() {
    await app.close();
    await closeContext(context);
    await inbox.stop();
  }

  try {
    await migrateDatabase(context.database);
    if (withSampleData) await loadSampleData(context);

    // The address is known only after listening, since `port` can be 0.
    config.publicUrl = await app.listen({ port, host });
    const worker = await startWorker(context);

    return {
      url: config.publicUrl,
      testLogins: withSampleData ? Object.values(TEST_LOGINS) : [],
      stop: () => worker.stop().finally(closeResources),
    };
  } catch (error) {
    await closeResources();
    throw error;
  }
}
