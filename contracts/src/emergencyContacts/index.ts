export * from './phoneNumbers';
export * from './schemas';
