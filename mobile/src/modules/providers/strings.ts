export const providerStrings = {};
