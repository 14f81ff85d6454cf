export const postcodeStrings = {};
