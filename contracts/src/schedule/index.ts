export * from './schemas';
export * from './tasks';
