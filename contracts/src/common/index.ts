export * from './api';
export * from './arithmetic';
export * from './dates';
export * from './fields';
export * from './format';
export * from './parseInput';
export * from './units';
