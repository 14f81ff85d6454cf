export const marketStrings = {};
