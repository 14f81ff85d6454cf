export const uploadStrings = {};
