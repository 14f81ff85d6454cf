export const uploadScreens = {};
