import { setTimeout } from 'node:timers/promises';

import pMap from 'p-map';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { APP_STORE_VARIABLES } from './support/appStore';
import { createClient } from './support/client';
import { API_COMMAND, WORKER_COMMAND } from './support/deploymentGuide';
import { startInfrastructure } from './support/infrastructure';
import { startLoad } from './support/load';

const OUTAGE_DURATION_MS = 2_000;
/** Keeps jobs in progress, so that a killed worker holds some. */
const CHECK_DELAY_MS = 500;
const PROGRESS_POLLING = { timeout: 60_000, interval: 5 };
/** A lease or a retry lasts a minute, and the cron run after that takes the work over. */
const RECOVERY_POLLING = { timeout: 200_000, interval: 1_000 };

let infrastructure;
let apis;
let workers;
let load;
const dueReminderIds = [];
const abandonedJobs = [];
const unexpectedExits = [];

function listUndeliveredReminderIds(reminderIds) {
  const messageIds = new Set(infrastructure.mailServer.emails.map(({ messageId }) => messageId));
  return reminderIds.filter((id) => !messageIds.has(`<reminder-${id}@tickover.example>`));
}

/** Makes new vehicles' reminders due and starts their dispatch, so that the next fault interrupts it. */
async function startReminderDispatch() {
  const rows = await infrastructure.queryDatabase(
    "update reminders set next_attempt_at = now() where state = 'scheduled' and next_attempt_at = send_at returning id",
  );
  const reminderIds = rows.map(({ id }) => id);
  dueReminderIds.push(...reminderIds);
  await infrastructure.queryDatabase(
    "select graphile_worker.add_job('dispatchDueReminders', max_attempts => 1)",
  );
  await vi.waitUntil(
    () => listUndeliveredReminderIds(reminderIds).length < reminderIds.length,
    PROGRESS_POLLING,
  );
}

async function waitForNewUsers() {
  const expectedCount = load.acknowledgedData.length + 16;
  await vi.waitUntil(() => load.acknowledgedData.length >= expectedCount, PROGRESS_POLLING);
}

/** Starts the process again, as a process manager would. */
async function killProcess(backendProcess) {
  if (!backendProcess.isRunning) unexpectedExits.push(backendProcess.outputLines.slice(-20));
  await backendProcess.stopProcess('SIGKILL');
  await backendProcess.startProcess();
}

async function killWorker(worker) {
  await killProcess(worker);
  const jobs = await infrastructure.queryDatabase(`
    select id from graphile_worker.jobs
    where max_attempts > 1 and locked_by not in (select application_name from pg_stat_activity)`);
  abandonedJobs.push(...jobs);
}

async function interruptService(service, stopMode?) {
  await service.stopServer(stopMode);
  await setTimeout(OUTAGE_DURATION_MS);
  await service.startServer();
}

const FAULTS = {
  'SIGKILL of API 1': () => killProcess(apis[0]),
  'SIGKILL of API 2': () => killProcess(apis[1]),
  'SIGKILL of worker 1': () => killWorker(workers[0]),
  'SIGKILL of worker 2': () => killWorker(workers[1]),
  'PostgreSQL restart': () => interruptService(infrastructure.postgres, 'fast'),
  'PostgreSQL crash': () => interruptService(infrastructure.postgres, 'immediate'),
  'Register outage': () => interruptService(infrastructure.register),
  'Check provider outage': () => interruptService(infrastructure.checkProvider),
  'SMTP outage': () => interruptService(infrastructure.mailServer),
};

/** Returns the acknowledged data of each user for whom `isIntact` is false. */
async function findDamagedData(isIntact) {
  const results = await pMap(
    load.acknowledgedData,
    (data) => isIntact(createClient(apis[0], data.token), data),
    { concurrency: 8 },
  );
  return load.acknowledgedData.filter((_, index) => !results[index]);
}

beforeAll(async () => {
  infrastructure = await startInfrastructure();
  const { checkProvider, startProcess } = infrastructure;
  checkProvider.behaviour.delayMs = CHECK_DELAY_MS;
  const variables = {
    ...infrastructure.variables,
    ...APP_STORE_VARIABLES,
    CHECK_PROVIDER_URL: checkProvider.url,
    SIGN_IN_CLIENT_LIMIT: '1000000',
  };
  const startTwoProcesses = (command) =>
    Promise.all([startProcess(command, variables), startProcess(command, variables)]);
  [apis, workers] = await Promise.all([startTwoProcesses(API_COMMAND), startTwoProcesses(WORKER_COMMAND)]);

  load = startLoad(infrastructure, apis);
  try {
    await waitForNewUsers();
    for (const [name, injectFault] of Object.entries(FAULTS)) {
      await startReminderDispatch();
      await injectFault();
      await waitForNewUsers();
      console.log(`${name}: serving again, userCount=${load.acknowledgedData.length}`);
    }
  } finally {
    await load.stopLoad();
    for (const message of load.unexpectedErrors.slice(0, 10)) console.error(message);
  }
  console.log({
    ...load.counts,
    dueReminderCount: dueReminderIds.length,
    abandonedJobCount: abandonedJobs.length,
  });
});

afterAll(() => infrastructure.stopInfrastructure());

it('responds with no error other than 503', () => {
  expect(load.counts.retryCount).toBeGreaterThan(0);
  expect(load.unexpectedErrors).toEqual([]);
});

it('loses no process other than those that were killed', () => {
  const stoppedProcesses = [...apis, ...workers].filter(({ isRunning }) => !isRunning);

  expect([...unexpectedExits, ...stoppedProcesses.map(({ outputLines }) => outputLines.slice(-20))]).toEqual(
    [],
  );
});

it('has both workers listening for jobs again', async () => {
  const listeners = await infrastructure.queryDatabase(
    "select from pg_stat_activity where application_name like 'pool-%'",
  );

  expect(listeners).toHaveLength(2);
});

it('keeps every acknowledged session, vehicle and record, once each', async () => {
  const damagedData = await findDamagedData(async (client, { recordId }) => {
    const { records } = (await client.get('/v1/account/export')).data;
    return records.length === 1 && records[0].id === recordId;
  });

  expect(damagedData).toEqual([]);
});

it('keeps every acknowledged photo', async () => {
  const damagedData = await findDamagedData(
    async (client, { fileId }) => (await client.get(`/v1/files/${fileId}`)).data.length > 0,
  );

  expect(damagedData).toEqual([]);
});

it('records each payment as exactly one purchase', async () => {
  const purchases = await infrastructure.queryDatabase('select id from check_purchases');

  expect(purchases.map(({ id }) => id).sort()).toEqual(
    load.acknowledgedData.map(({ purchaseId }) => purchaseId).sort(),
  );
  expect(await infrastructure.queryDatabase('select from payments')).toHaveLength(purchases.length);
});

it('fulfils every paid check', async () => {
  await expect
    .poll(
      () => infrastructure.queryDatabase("select id, state from check_purchases where state <> 'fulfilled'"),
      RECOVERY_POLLING,
    )
    .toEqual([]);
});

it('delivers every due reminder', async () => {
  await expect.poll(() => listUndeliveredReminderIds(dueReminderIds), RECOVERY_POLLING).toEqual([]);
});

it("finishes every queued job, the killed workers' included", async () => {
  expect(abandonedJobs).not.toEqual([]);
  await expect
    .poll(
      () =>
        infrastructure.queryDatabase(
          'select task_identifier, locked_by from graphile_worker.jobs where max_attempts > 1',
        ),
      RECOVERY_POLLING,
    )
    .toEqual([]);
});
