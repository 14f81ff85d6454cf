import type { TestProject } from 'vitest/node';

import { startServers, type ServerUrls } from './servers';

declare module 'vitest' {
  interface ProvidedContext {
    serverUrls: ServerUrls;
  }
}

export default async function setUpServers(project: TestProject) {
  const { urls, stopServers } = await startServers();
  project.provide('serverUrls', urls);
  return stopServers;
}
