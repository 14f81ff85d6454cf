export * from './faultCodes';
export * from './schemas';
export * from './statistics';
