export const checkStrings = {};
