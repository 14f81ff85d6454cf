export const fuelStrings = {};
