import { buildSubscription } from '../../../../test/billing';
import { NOW } from '../../../../test/builders';
import { describeSubscription } from './describeSubscription';

const PAST = '2027-01-02T12:00:00.000Z';

it.each([
  [{}, 'Trial available', 'starts the first time you use it'],
  [
    { state: 'trial', trialEndsAt: '2027-01-13T09:00:00.000Z' },
    'Trial: 5 days left',
    'trial ends on 13 Jan 2027',
  ],
  [{ state: 'expired', trialEndsAt: PAST }, 'Trial ended', 'trial ended on 2 Jan 2027'],
  [{ state: 'expired', endsAt: PAST }, 'Paid plan ended', 'plan ended on 2 Jan 2027'],
  [
    { state: 'expired', renewalPlan: 'plus', store: 'googlePlay' },
    'Paid plan on hold',
    'Resume it in Google Play',
  ],
  [{ plan: 'plus', state: 'grace' }, 'Payment failed', 'in the App Store by 8 Feb 2027'],
  [{ plan: 'plus', renewalPlan: 'basic' }, 'Active', 'Changes to Basic on 8 Feb 2027'],
  [{ plan: 'plus' }, 'Active', 'Yours until 8 Feb 2027'],
])('describes %j as "%s"', (overrides, badge, messagePart) => {
  expect(describeSubscription(buildSubscription(overrides), new Date(NOW))).toMatchObject({
    badge,
    message: expect.stringContaining(messagePart),
  });
});
