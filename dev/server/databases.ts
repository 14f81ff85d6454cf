import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { homedir, userInfo } from 'node:os';
import path from 'node:path';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

import { devEnvironment } from './devEnvironment';

const DEV_DATABASE_NAME = 'tickover_dev';
const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';
const UPSTREAM_SOCKET_DIRECTORY = '/tmp';
const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';

export interface DatabaseLocation {
  /** Defaults to `DATABASE_URL`, and then to the local server's Unix socket. */
  databaseUrl?: string;
  /** Replaces the database that `databaseUrl` names. */
  databaseName?: string;
}

function getLocalServerUrl(): string {
  const socketDirectory = existsSync(LINUX_SOCKET_DIRECTORY)
    ? LINUX_SOCKET_DIRECTORY
    : UPSTREAM_SOCKET_DIRECTORY;
  return `postgresql://${encodeURIComponent(userInfo().username)}@localhost?host=${socketDirectory}`;
}

function resolveDatabaseUrl({ databaseUrl, databaseName }: DatabaseLocation): string {
  const url = new URL(databaseUrl || devEnvironment.DATABASE_URL || getLocalServerUrl());
  url.pathname = `/${databaseName || url.pathname.slice(1) || DEV_DATABASE_NAME}`;
  return url.href;
}

/** Random, because several checkouts can share one PostgreSQL server. */
export function generateDatabaseName(purpose: string): string {
  return `tickover_${purpose}_${randomBytes(6).toString('hex')}`;
}

function getDatabaseName(location: DatabaseLocation): string {
  return decodeURIComponent(new URL(resolveDatabaseUrl(location)).pathname.slice(1));
}

/** The directory of the files that belong with a database. `dropDatabase` deletes it. */
export function getStateDirectory(location: DatabaseLocation, subdirectory = ''): string {
  return path.join(homedir(), '.cache', 'tickover', getDatabaseName(location), subdirectory);
}

function describeConnectionError(error: unknown, client: Client): string {
  if (error instanceof DatabaseError) {
    return `PostgreSQL refused role "${client.user}" (${error.message}): run "createuser --createdb ${client.user}" as a PostgreSQL superuser, or set DATABASE_URL.`;
  }
  return `PostgreSQL is unreachable at ${client.host}:${client.port}: start the server, or set DATABASE_URL.`;
}

/** Runs one statement in the server's maintenance database. */
async function runAdminQuery({ databaseUrl }: DatabaseLocation, statement: string, values: string[] = []) {
  const client = new Client(resolveDatabaseUrl({ databaseUrl, databaseName: 'postgres' }));
  await client.connect().catch((error: unknown) => {
    throw new Error(describeConnectionError(error, client), { cause: error });
  });

  try {
    return await client.query(statement, values);
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== INSUFFICIENT_PRIVILEGE_SQLSTATE) throw error;
    throw new Error(
      `PostgreSQL refused role "${client.user}" (${error.message}): grant it CREATEDB, or set DATABASE_URL.`,
      { cause: error },
    );
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(
  location: DatabaseLocation,
  templateName = 'template0',
): Promise<string> {
  const name = getDatabaseName(location);
  const { rowCount } = await runAdminQuery(location, 'select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    await runAdminQuery(
      location,
      `create database ${escapeIdentifier(name)} template ${escapeIdentifier(templateName)}`,
    );
  }
  return resolveDatabaseUrl(location);
}

export async function dropDatabase(databaseName: string, databaseUrl?: string): Promise<void> {
  await runAdminQuery(
    { databaseUrl },
    `drop database if exists ${escapeIdentifier(databaseName)} with (force)`,
  );
  await rm(getStateDirectory({ databaseName }), { recursive: true, force: true });
}
