export const passportScreens = {};
