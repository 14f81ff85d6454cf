export * from './breakdownCover';
export * from './incidents';
export * from './timeOfDay';
