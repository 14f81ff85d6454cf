import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { Client, type QueryResultRow } from 'pg';

import { findFreePort } from './findFreePort';

const runProgram = promisify(execFile);
/** PostgreSQL refuses to run as root. */
const IS_ROOT = process.getuid?.() === 0;

export async function runQuery<Row extends QueryResultRow>(
  databaseUrl: string,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query<Row>(text, values).finally(() => client.end());
  return rows;
}

/** Starts a private cluster in a temporary directory, so that stopping it affects nothing else. */
export async function createPostgresCluster() {
  const binaryDirectory = (await runProgram('pg_config', ['--bindir'])).stdout.trim();
  const directory = await mkdtemp(path.join(os.tmpdir(), 'tickover-postgres-'));
  const port = await findFreePort();
  const buildUrl = (role: string, databaseName: string) =>
    `postgresql://${role}@127.0.0.1:${port}/${databaseName}`;

  async function runServerProgram(name: string, options: string[]): Promise<void> {
    const program = path.join(binaryDirectory, name);
    const allOptions = ['--pgdata', path.join(directory, 'data'), ...options];
    if (IS_ROOT) {
      await runProgram('runuser', ['--user', 'postgres', '--', program, ...allOptions], { cwd: directory });
    } else {
      await runProgram(program, allOptions);
    }
  }

  const serverOptions = `-h 127.0.0.1 -p ${port} -k ${directory}`;
  const startServer = () =>
    runServerProgram('pg_ctl', ['--log', path.join(directory, 'log'), '--options', serverOptions, 'start']);
  /** `immediate` is a crash: the next start recovers from the write-ahead log. */
  const stopServer = (mode: 'fast' | 'immediate') => runServerProgram('pg_ctl', ['--mode', mode, 'stop']);

  if (IS_ROOT) await runProgram('chown', ['postgres', directory]);
  await runServerProgram('initdb', [
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  ]);
  await startServer();
  const adminUrl = buildUrl('postgres', 'postgres');
  await runQuery(adminUrl, 'create role tickover login');

  return {
    startServer,
    stopServer,
    /** Returns the URL of an empty database, whose owner has no other privilege. */
    async createDatabase(name: string): Promise<string> {
      await runQuery(adminUrl, `create database ${name} owner tickover`);
      return buildUrl('tickover', name);
    },
    deleteCluster: () => stopServer('immediate').finally(() => rm(directory, { recursive: true })),
  };
}
