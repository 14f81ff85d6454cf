export const providerScreens = {};
