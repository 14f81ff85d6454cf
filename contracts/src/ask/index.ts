export * from './schemas';
export * from './suggestions';
