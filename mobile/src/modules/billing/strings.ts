export const billingStrings = {};
