export const passportStrings = {};
