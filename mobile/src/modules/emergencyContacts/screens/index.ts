export const emergencyContactScreens = {};
