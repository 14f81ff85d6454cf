import { MS_PER_DAY } from '../common';
import { PAID_PLANS, type PaidPlan } from './catalogue';

export const PLANS = ['free', ...PAID_PLANS] as const;
export type Plan = (typeof PLANS)[number];

export type Feature = 'helpNow' | 'ask' | 'diagnostics';

export const MINIMUM_PLANS: Record<Feature, PaidPlan> = {
  helpNow: 'basic',
  ask: 'plus',
  diagnostics: 'premium',
};

export const TRIAL_DURATION_DAYS = 14;

/** Negative when `plan` is lower than `otherPlan`, positive when it is higher. */
export function comparePlans(plan: Plan, otherPlan: Plan): number {
  return PLANS.indexOf(plan) - PLANS.indexOf(otherPlan);
}

export function getTrialEnd(startedAt: Date): string {
  return new Date(startedAt.getTime() + TRIAL_DURATION_DAYS * MS_PER_DAY).toISOString();
}

/** A part of a day counts as a day. */
export function countTrialDaysRemaining(trialEndsAt: string, now: Date): number {
  const remainingDays = Math.ceil((Date.parse(trialEndsAt) - now.getTime()) / MS_PER_DAY);
  return Math.min(Math.max(remainingDays, 0), TRIAL_DURATION_DAYS);
}

/** The one entitlement rule. `plan` is the plan held at `instant`; a null `trialEndsAt` is an unused trial. */
export function isEntitled(
  { plan, trialEndsAt }: { plan: Plan; trialEndsAt: string | null },
  feature: Feature,
  instant: Date,
): boolean {
  if (comparePlans(plan, MINIMUM_PLANS[feature]) >= 0) return true;
  return feature === 'helpNow' && (trialEndsAt === null || instant < new Date(trialEndsAt));
}
