import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { REPOSITORY_DIRECTORY } from '../support/paths';
import { buildFileForm, createClient, createImage, createOwner } from './support/client';
import {
  API_COMMAND,
  getGuideCommand,
  getGuideScript,
  GUIDE,
  WORKER_COMMAND,
} from './support/deploymentGuide';
import { startInfrastructure } from './support/infrastructure';
import { writeDealerFiles, writePartnersFile } from './support/operatorFiles';
import { runQuery } from './support/postgresCluster';
import { runScript } from './support/runScript';

let infrastructure;
let releaseDirectory;
let serverDirectory;
let dataDirectory;
let api;

function startProcess(command, variables = {}) {
  return infrastructure.startProcess(command, variables, serverDirectory);
}

/** Fills in the `.env` that the install step copied. */
async function writeSettings(directory, variables) {
  const template = await readFile(path.join(serverDirectory, '.env'), 'utf8');
  const settings = template.replace(/^(?:# )?(\w+)=.*/gm, (line, name) =>
    name in variables ? `${name}='${variables[name]}'` : line,
  );
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, '.env'), settings);
}

function runOperatorCommand(programName, variables = {}) {
  return runScript(getGuideCommand(programName), serverDirectory, variables);
}

/** Imports one car for a new dealer, and returns the listing's ID. */
async function importDealerStock(client, registration) {
  await writeDealerFiles(serverDirectory, [registration]);
  await runOperatorCommand('importDealerStock');
  return (await client.get('/v1/listings')).data.items[0].id;
}

/** Slows the register for this test, and resolves when its next request arrives. */
function delayRegister() {
  const { behaviour, httpServer } = infrastructure.register;
  behaviour.delayMs = 1_000;
  onTestFinished(() => void (behaviour.delayMs = 0));
  return once(httpServer, 'request');
}

beforeAll(async () => {
  infrastructure = await startInfrastructure();
  releaseDirectory = path.join(infrastructure.directory, 'release');
  serverDirectory = path.join(releaseDirectory, 'server');
  dataDirectory = path.join(infrastructure.directory, 'data');

  await runScript(getGuideScript('Install'), REPOSITORY_DIRECTORY, { RELEASE: releaseDirectory });
  await writeSettings(serverDirectory, { ...infrastructure.variables, DATA_DIRECTORY: dataDirectory });
  [api] = await Promise.all([startProcess(API_COMMAND), startProcess(WORKER_COMMAND)]);
});

afterAll(() => infrastructure.stopInfrastructure());

describe('the release', () => {
  it('holds no development or phone package', async () => {
    const packageNames = await readdir(path.join(releaseDirectory, 'node_modules'));

    expect(
      packageNames.filter((name) => /^(tsx|vitest|esbuild|drizzle-kit|smtp-server|expo|react)$/.test(name)),
    ).toEqual([]);
  });

  it('emails a due reminder for a vehicle from the register', async () => {
    const { vehicle } = await createOwner(infrastructure, api);

    await infrastructure.queryDatabase(
      "update reminders set next_attempt_at = now() where vehicle_id = $1 and kind = 'mot' and lead_days = 7",
      [vehicle.id],
    );

    await expect
      .poll(() => infrastructure.mailServer.emails.at(-1).subject, { timeout: 70_000 })
      .toMatch(/^MOT .*AB12 CDE/);
  });

  it('finds a postcode district in the bundled data', async () => {
    const { client } = await createOwner(infrastructure, api);

    expect((await client.get('/v1/postcodes/RG1')).data.lat).toBeCloseTo(51.45, 1);
  });

  it('refuses a purchase while no store is configured', async () => {
    const { client, vehiclePath } = await createOwner(infrastructure, api);

    const response = await client.post(
      `${vehiclePath}/purchases`,
      { code: 'history' },
      { validateStatus: null },
    );

    expect(response.data.error.code).toBe('not_on_sale');
  });
});

describe('starting', () => {
  it('applies each migration once when four processes start together', async () => {
    const variables = { DATABASE_URL: await infrastructure.postgres.createDatabase('empty') };

    const processes = await Promise.all(
      [API_COMMAND, API_COMMAND, WORKER_COMMAND, WORKER_COMMAND].map((command) =>
        startProcess(command, variables),
      ),
    );
    await Promise.all(processes.map((backendProcess) => backendProcess.stopProcess('SIGKILL')));

    const fileNames = await readdir(path.join(serverDirectory, 'migrations'));
    const appliedMigrations = await runQuery(
      variables.DATABASE_URL,
      'select from drizzle.__drizzle_migrations',
    );
    expect(appliedMigrations).toHaveLength(fileNames.filter((name) => name.endsWith('.sql')).length);
  });

  it('names the missing variable of a partly configured store', async () => {
    await expect(startProcess(API_COMMAND, { APP_STORE_BUNDLE_ID: 'uk.co.tickover.app' })).rejects.toThrow(
      'APP_STORE_ROOT_CERTIFICATE: required but not set',
    );
  });

  it('names a file directory that cannot be written', async () => {
    const variables = { FILE_DIRECTORY: path.join(serverDirectory, 'package.json/files') };

    await expect(startProcess(API_COMMAND, variables)).rejects.toThrow('FILE_DIRECTORY is not writable');
  });
});

describe('SIGTERM', { timeout: 30_000 }, () => {
  it('lets the API finish a request in progress, then exits with 0', async () => {
    const stoppingApi = await startProcess(API_COMMAND);
    const { client, vehiclePath } = await createOwner(infrastructure, stoppingApi);
    const registerRequest = delayRegister();
    const pendingResponse = client.post(`${vehiclePath}/sync`, {});
    await registerRequest;

    const [response, exitCode] = await Promise.all([pendingResponse, stoppingApi.stopProcess('SIGTERM')]);

    expect({ status: response.status, exitCode }).toEqual({ status: 200, exitCode: 0 });
  });

  it('lets the worker finish a job in progress, then exits with 0', async () => {
    const variables = { DATABASE_URL: await infrastructure.postgres.createDatabase('shutdown') };
    const [otherApi, worker] = await Promise.all([
      startProcess(API_COMMAND, variables),
      startProcess(WORKER_COMMAND, variables),
    ]);
    const { client, vehicle, vehiclePath } = await createOwner(infrastructure, otherApi);
    const registerRequest = delayRegister();
    await Promise.all([
      registerRequest,
      runQuery(
        variables.DATABASE_URL,
        "update vehicles set next_sync_at = '2020-01-01' returning graphile_worker.add_job('syncDueVehicles')",
      ),
    ]);

    expect(await worker.stopProcess('SIGTERM')).toBe(0);
    expect((await client.get(vehiclePath)).data.lastSyncedAt).not.toBe(vehicle.lastSyncedAt);
  });
});

it('fails the health check only while PostgreSQL is stopped', async () => {
  const getHealthStatus = async () => (await fetch(`${api.url}/health`)).status;

  await infrastructure.postgres.stopServer('fast');
  const statusDuringOutage = await getHealthStatus();
  await infrastructure.postgres.startServer();

  expect([statusDuringOutage, await getHealthStatus()]).toEqual([503, 200]);
});

describe('operator commands', () => {
  it('are all in the guide', async () => {
    const fileNames = await readdir(path.join(serverDirectory, 'dist'));

    expect(fileNames.filter((name) => name.endsWith('.js') && !GUIDE.includes(`dist/${name}`))).toEqual([]);
  });

  it('print the cause of a failure', async () => {
    const variables = { FILE_DIRECTORY: path.join(serverDirectory, 'package.json/files') };

    await expect(runOperatorCommand('listListingReports', variables)).rejects.toThrow('Caused by: ENOTDIR');
  });

  it('load the directory', async () => {
    const { client } = await createOwner(infrastructure, api);
    await writePartnersFile(dataDirectory);

    await runOperatorCommand('importDirectory');

    const { data } = await client.get('/v1/providers?kind=garage&lat=51.455&lng=-0.97');
    expect(data.items).toMatchObject([{ name: 'Calder Motors' }]);
  });

  it('list the reports of imported stock', async () => {
    const { client } = await createOwner(infrastructure, api);
    const listingId = await importDealerStock(client, 'MA19AAA');

    await client.post(`/v1/listings/${listingId}/reports`, { reason: 'sold' });

    expect(await runOperatorCommand('listListingReports')).toContain(listingId);
  });

  it('take a listing down', async () => {
    const { client } = await createOwner(infrastructure, api);
    const listingId = await importDealerStock(client, 'MA19BBB');

    await runOperatorCommand('takeDownListing', { LISTING_ID: listingId });

    expect((await client.get(`/v1/listings/${listingId}`, { validateStatus: null })).status).toBe(404);
  });
});

it('restores a backup into a new database and file directory', async () => {
  const { token, client, recordPath } = await createOwner(infrastructure, api);
  const photo = await client.put(
    `${recordPath}/receipts/${randomUUID()}`,
    buildFileForm(await createImage().jpeg().toBuffer()),
  );
  const backupVariables = { BACKUP: path.join(infrastructure.directory, 'backup') };
  const restoreDirectory = path.join(infrastructure.directory, 'restored');
  const variables = {
    DATABASE_URL: await infrastructure.postgres.createDatabase('restored'),
    FILE_DIRECTORY: path.join(restoreDirectory, 'files'),
  };
  await writeSettings(restoreDirectory, variables);

  await runScript(getGuideScript('Back up'), serverDirectory, backupVariables);
  await runScript(getGuideScript('Restore'), restoreDirectory, backupVariables);

  const [restoredApi] = await Promise.all([
    startProcess(API_COMMAND, variables),
    startProcess(WORKER_COMMAND, variables),
  ]);
  const restoredClient = createClient(restoredApi, token);
  for (const url of ['/v1/vehicles', '/v1/reminders', recordPath, `/v1/files/${photo.data.id}`]) {
    expect((await restoredClient.get(url)).data, url).toEqual((await client.get(url)).data);
  }
});
