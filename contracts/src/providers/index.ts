export * from './fuelPrices';
export * from './nationwideRecovery';
export * from './openingHours';
export * from './schemas';
