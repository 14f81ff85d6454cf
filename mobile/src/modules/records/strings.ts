export const recordStrings = {};
