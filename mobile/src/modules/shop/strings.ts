export const shopStrings = {};
