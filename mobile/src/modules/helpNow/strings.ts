export const helpNowStrings = {};
