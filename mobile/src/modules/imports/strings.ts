export const importStrings = {};
