export * from './economy';
export * from './schemas';
