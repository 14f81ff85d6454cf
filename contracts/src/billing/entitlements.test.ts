import { expect, it } from 'vitest';

import { countTrialDaysRemaining, isEntitled } from './entitlements';

const NOW = new Date('2027-01-08T12:00:00Z');

it.each([
  ['free', null, ['helpNow']],
  ['free', '2027-01-08T12:00:01Z', ['helpNow']],
  ['free', '2027-01-08T12:00:00Z', []],
  ['basic', '2026-01-01T00:00:00Z', ['helpNow']],
  ['plus', '2026-01-01T00:00:00Z', ['helpNow', 'ask']],
  ['premium', '2026-01-01T00:00:00Z', ['helpNow', 'ask', 'diagnostics']],
])('gives %s with trialEndsAt=%s the features %j', (plan, trialEndsAt, expectedFeatures) => {
  const features = ['helpNow', 'ask', 'diagnostics'].filter((feature) =>
    isEntitled({ plan, trialEndsAt }, feature, NOW),
  );

  expect(features).toEqual(expectedFeatures);
});

it.each([
  ['2027-01-22T12:00:30Z', 14],
  ['2027-01-08T13:00:00Z', 1],
  ['2027-01-01T12:00:00Z', 0],
])('counts a trial that ends at %s as %i days', (trialEndsAt, expectedDays) => {
  expect(countTrialDaysRemaining(trialEndsAt, NOW)).toBe(expectedDays);
});
