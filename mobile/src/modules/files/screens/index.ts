export const fileScreens = {};
