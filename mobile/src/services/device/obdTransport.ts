export type ObdTransport = object;
