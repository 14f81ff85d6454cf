export const diagnosticsStrings = {};
