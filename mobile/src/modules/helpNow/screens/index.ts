export const helpNowScreens = {};
