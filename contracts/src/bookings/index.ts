export * from './format';
export * from './rules';
export * from './schemas';
