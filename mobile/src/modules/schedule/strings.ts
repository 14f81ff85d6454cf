export const scheduleStrings = {};
