import { getStateDirectory } from '../../dev/server/databases';
import { createDevConfig } from '../../dev/server/devConfig';
import { FakeCheckProvider } from '../../dev/server/fakes/fakeCheckProvider';
import { createFakeReceiptVerifiers } from '../../dev/server/fakes/fakeReceiptVerifiers';
import { FakeVehicleRegister } from '../../dev/server/fakes/fakeVehicleRegister';
import { buildApp } from '../src/app';
import type { ServerConfig } from '../src/config';
import { closeContext, createContext } from '../src/createContext';
import { createLogger } from '../src/logger';
import type { AnswerService } from '../src/services/answerService';
import { createDiskFileStorage } from '../src/services/diskFileStorage';
import { RecordingMailer } from './recordingMailer';
import { TestClock } from './testClock';

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** Imported on first use, so that the test files that ask nothing do not build the classifier's index. */
function createLazyAnswerService(): AnswerService {
  return {
    async answerQuestion(question, data) {
      const { intentAnswerService } = await import('../src/modules/ask/intentAnswerService');
      return intentAnswerService.answerQuestion(question, data);
    },
  };
}

/** A ServerContext of fakes, with the real app built on it. Tests get one from the `context` fixture. */
export async function createTestContext(databaseUrl: string, configOverrides: Partial<ServerConfig> = {}) {
  const clock = new TestClock();
  const vehicleRegister = new FakeVehicleRegister(clock);
  const fakes = {
    clock,
    checkProvider: new FakeCheckProvider(clock, vehicleRegister),
    mailer: new RecordingMailer(),
    receiptVerifiers: createFakeReceiptVerifiers(),
    vehicleRegister,
  };
  const logLines: string[] = [];

  const context = createContext({
    ...fakes,
    answerService: createLazyAnswerService(),
    config: {
      ...createDevConfig(databaseUrl),
      databasePoolSize: 4,
      publicUrl: 'https://tickover.example',
      ...configOverrides,
    },
    fileStorage: createDiskFileStorage(getStateDirectory({ databaseUrl }, 'files')),
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
  });
  return { ...context, ...fakes, logLines, app: await buildApp(context) };
}

export async function closeTestContext(context: TestContext): Promise<void> {
  await context.app.close();
  await closeContext(context);
}
