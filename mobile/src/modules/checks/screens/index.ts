export const checkScreens = {};
