export const emergencyContactStrings = {};
