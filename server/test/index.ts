export { createClient, createSignedInClient } from './client';
export { terminateConnections } from './connections';
export { it } from './fixtures';
export { startHttpServer } from './httpServer';
export { runJobs } from './jobs';
export { expectError } from './responses';
export { findTablesContaining } from './tables';
export { createVehicle } from './vehicles';
