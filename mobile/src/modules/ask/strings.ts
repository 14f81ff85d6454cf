export const askStrings = {};
