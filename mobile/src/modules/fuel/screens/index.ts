export const fuelScreens = {};
