import { randomUUID } from 'node:crypto';

import { expect, vi } from 'vitest';

import { createClient, findTablesContaining, it, runJobs } from '..';
import { deleteExhaustedJobsJob } from '../../src/jobs/deleteExhaustedJobs';
import { countFilesOnDisk, uploadFile } from '../files';
import { listTableNames } from '../tables';
import { createPopulatedAccount } from './populatedAccount';

/** Filled only by the operator's seed files. */
const SEED_TABLES = ['dataset_imports', 'postcodes'];
/** The dealer's stock, the garage, and store transaction IDs, which name no user. */
const RETAINED_TABLES = ['dealers', 'listings', 'payments', 'providers'];

async function listNonEmptyTables(context): Promise<string[]> {
  const tableNames = await findTablesContaining(context, '');
  return tableNames.filter((name) => !name.includes('.'));
}

async function deleteAccount(context, { token }): Promise<void> {
  expect((await createClient(context, token).delete('/v1/account')).statusCode).toBe(204);
  await runJobs(context);
}

it('populates every table that can hold user data', async ({ context }) => {
  await createPopulatedAccount(context);

  const coveredTables = [...(await listNonEmptyTables(context)), ...SEED_TABLES];

  expect(coveredTables.toSorted()).toEqual(await listTableNames(context, ['public']));
});

it("empties every table of the account's rows", async ({ context }) => {
  const account = await createPopulatedAccount(context);
  // This counter belongs to an IP address, and nothing links it to an account.
  await context.database.$client.query(
    "delete from rate_limit_counters where limit_name = 'signInPerClient'",
  );

  await deleteAccount(context, account);

  expect(await listNonEmptyTables(context)).toEqual(RETAINED_TABLES);
});

it("leaves none of the account's values in a retained table or the job queue", async ({ context }) => {
  const account = await createPopulatedAccount(context);
  const { otherListingId, ...ownIds } = account.ids;

  await deleteAccount(context, account);

  for (const value of [
    account.userId,
    account.email,
    account.registration,
    account.privateText,
    ...Object.values(ownIds),
  ]) {
    expect(await findTablesContaining(context, value), value).toEqual([]);
  }
});

it("deletes the account's files", async ({ context }) => {
  const account = await createPopulatedAccount(context);
  expect(await countFilesOnDisk(context, account.userId)).toBe(8);

  await deleteAccount(context, account);

  expect(await countFilesOnDisk(context, account.userId)).toBe(0);
});

it('deletes the file of an upload that was in progress during the deletion', async ({ context }) => {
  const account = await createPopulatedAccount(context);
  const { saveFile } = context.fileStorage;
  vi.spyOn(context.fileStorage, 'saveFile').mockImplementationOnce(async (key, content) => {
    await deleteAccount(context, account);
    await saveFile(key, content);
  });

  await uploadFile(context, account, `/v1/incidents/${account.ids.incidentId}/photos/${randomUUID()}`);

  expect(await countFilesOnDisk(context, account.userId)).toBe(0);
});

it("drops a garage's undeliverable cancellation email after its last attempt", async ({ context }) => {
  const account = await createPopulatedAccount(context);
  vi.spyOn(context.mailer, 'sendEmail').mockRejectedValue(new Error('550 Unknown recipient'));
  await deleteAccount(context, account);
  await context.database.$client.query('update graphile_worker._private_jobs set attempts = max_attempts');
  expect(await findTablesContaining(context, account.email)).toEqual(['graphile_worker._private_jobs']);

  await deleteExhaustedJobsJob.run(context);

  expect(await findTablesContaining(context, account.email)).toEqual([]);
});
