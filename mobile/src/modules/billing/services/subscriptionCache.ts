export const subscriptionKey = ['subscription'];
