export * from './categories';
export * from './schemas';
export * from './search';
export * from './workItems';
