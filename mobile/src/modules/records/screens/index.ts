export const recordScreens = {};
