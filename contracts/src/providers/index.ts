export * from './fuelPrices';
export * from './nationwideRecovery';
export * from './schemas';
