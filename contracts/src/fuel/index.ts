export * from './categories';
export * from './economy';
export * from './schemas';
