export const diagnosticsScreens = {};
