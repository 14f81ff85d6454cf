export const costStrings = {};
