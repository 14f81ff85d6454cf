import { MINIMUM_PLANS } from '@tickover/contracts/billing';

/** What the plans are compared by, in display order. */
export const PLAN_FEATURES = [
  { key: 'reminders', icon: 'notifications-outline', minimumPlan: 'free' },
  { key: 'helpNow', icon: 'warning-outline', minimumPlan: MINIMUM_PLANS.helpNow },
  { key: 'ask', icon: 'chatbubbles-outline', minimumPlan: MINIMUM_PLANS.ask },
  { key: 'diagnostics', icon: 'speedometer-outline', minimumPlan: MINIMUM_PLANS.diagnostics },
] as const;
