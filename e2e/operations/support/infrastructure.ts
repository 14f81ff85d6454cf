import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { startSmtpInbox, type ReceivedEmail } from '@tickover/dev/server/smtpInbox';

import { SERVER_DIRECTORY } from '../../support/paths';
import { BackendProcess } from './BackendProcess';
import { findFreePort } from './findFreePort';
import { createPostgresCluster, runQuery } from './postgresCluster';
import { startProviderServer } from './providerServer';

export type Infrastructure = Awaited<ReturnType<typeof startInfrastructure>>;

async function startMailServer() {
  /** Oldest first, and kept across restarts. */
  const emails: ReceivedEmail[] = [];
  const port = await findFreePort();
  const startInbox = () => startSmtpInbox((email) => emails.push(email), port);
  let inbox = await startInbox();

  return {
    url: inbox.url,
    emails,
    stopServer: () => inbox.stop(),
    async startServer() {
      inbox = await startInbox();
    },
  };
}

/** Starts what an operator supplies, all on loopback ports. `variables` holds only the required settings. */
export async function startInfrastructure() {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'tickover-operations-'));
  // Lets the deployment guide's commands run the checkout's build in `directory`.
  await symlink(path.join(SERVER_DIRECTORY, 'dist'), path.join(directory, 'dist'));
  await writeFile(path.join(directory, '.env'), '');

  const postgres = await createPostgresCluster();
  const mailServer = await startMailServer();
  const register = await startProviderServer();
  const checkProvider = await startProviderServer();
  const processes: BackendProcess[] = [];

  const variables = {
    DATABASE_URL: await postgres.createDatabase('tickover'),
    FILE_DIRECTORY: path.join(directory, 'files'),
    PUBLIC_URL: 'https://tickover.example',
    SIGN_IN_CODE_SECRET: randomUUID(),
    SMTP_URL: mailServer.url,
    MAIL_FROM: 'Tickover <hello@example.com>',
    VEHICLE_REGISTER_URL: register.url,
  };

  async function startProcess(
    command: string,
    processVariables: Record<string, string>,
    workingDirectory = directory,
  ) {
    const localVariables = { HOST: '127.0.0.1', PORT: String(await findFreePort()), TMPDIR: directory };
    const backendProcess = new BackendProcess(command, workingDirectory, {
      ...localVariables,
      ...processVariables,
    });
    processes.push(backendProcess);
    await backendProcess.startProcess();
    return backendProcess;
  }

  function queryDatabase(text: string, values?: unknown[]) {
    return runQuery(variables.DATABASE_URL, text, values);
  }

  async function stopInfrastructure(): Promise<void> {
    await Promise.all(processes.map((backendProcess) => backendProcess.stopProcess('SIGKILL')));
    register.stopServer();
    checkProvider.stopServer();
    await Promise.all([
      mailServer.stopServer(),
      postgres.deleteCluster(),
      rm(directory, { recursive: true }),
    ]);
  }

  return {
    directory,
    postgres,
    mailServer,
    register,
    checkProvider,
    variables,
    queryDatabase,
    startProcess,
    stopInfrastructure,
  };
}
