export const costScreens = {};
