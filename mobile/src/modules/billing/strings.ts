import type { BillingErrorCode } from '@tickover/contracts/billing';

const PAYMENT_PENDING_MESSAGE =
  "Your payment is waiting for approval. We'll finish your purchase when it goes through.";

export const billingStrings = {
  title: 'Subscription',
  lockedPrice: 'With {{plan}}, {{price}} a month',
  stores: { appStore: 'the App Store', googlePlay: 'Google Play' },
  plans: {
    free: { name: 'Free', tagline: 'MOT and tax reminders' },
    basic: { name: 'Basic', tagline: 'Help at the roadside' },
    plus: { name: 'Plus', tagline: 'Answers about your car' },
    premium: { name: 'Premium', tagline: 'Live engine diagnostics' },
  },
  features: {
    reminders: {
      name: 'Reminders',
      hint: 'MOT and tax reminders, your records, local services and dealer stock.',
    },
    helpNow: {
      name: 'Help Now',
      hint: 'Step-by-step help after a breakdown or accident. Free for 14 days from first use.',
    },
    ask: { name: 'Ask', hint: "Plain-English answers from your car's own data." },
    diagnostics: {
      name: 'Diagnostics',
      hint: 'Live readings and fault codes. The OBD-II adapter is sold separately.',
    },
  },
  status: {
    label: 'Your plan',
    trialUnused: {
      badge: 'Trial available',
      message: 'Your 14-day Help Now trial starts the first time you use it.',
    },
    trial: {
      badge_one: 'Trial: 1 day left',
      badge_other: 'Trial: {{count}} days left',
      message: "Your Help Now trial ends on {{date}}. You won't be charged.",
    },
    trialEnded: {
      badge: 'Trial ended',
      message: 'Your Help Now trial ended on {{date}}. Any paid plan brings it back.',
    },
    expired: {
      badge: 'Paid plan ended',
      message: 'Your paid plan ended on {{date}}. Your cars, records and reminders stay free.',
    },
    onHold: {
      badge: 'Paid plan on hold',
      message: 'Your {{plan}} plan is paused or unpaid. Resume it in {{store}}.',
    },
    grace: {
      badge: 'Payment failed',
      message: 'Update your payment method in {{store}} by {{date}} to keep your plan.',
    },
    renewing: { badge: 'Active', message: 'Renews on {{date}}.' },
    changing: { badge: 'Active', message: 'Changes to {{plan}} on {{date}}.' },
    ending: { badge: 'Active', message: "Yours until {{date}}. It won't renew." },
  },
  plansTitle: 'Plans',
  featuresTitle: 'What you get',
  perMonth: 'a month',
  currentPlan: 'Current',
  planLabel: '{{plan}}, {{price}} a month, includes {{features}}',
  currentPlanLabel: '{{plan}}, your current plan, {{price}} a month, includes {{features}}',
  changes: {
    subscribe: { action: 'Subscribe to {{plan}}', terms: '{{price}} a month. Renews until you cancel.' },
    upgrade: { action: 'Upgrade to {{plan}}', terms: '{{price}} a month. Replaces your plan today.' },
    downgrade: { action: 'Switch to {{plan}}', terms: '{{price}} a month, from your next renewal.' },
  },
  planStarted: "You're on {{plan}}",
  planScheduled: '{{plan}} starts at your next renewal',
  checksSeparate: 'Checks and the Car Passport are bought separately, on any plan.',
  manage: 'Manage or cancel',
  cancelInStore: 'Cancel in {{store}}',
  restore: {
    action: 'Restore purchases',
    hint: 'On a new phone or account',
    pending: 'Restoring…',
    done: 'Your purchases are restored',
    nothing: 'We found nothing to restore in {{store}}',
  },
  renewalTerms:
    'Paid plans are charged through {{store}} and renew each month at the price shown, unless you cancel at least 24 hours before renewal. A cancelled plan runs to the end of its paid month.',
  purchase: {
    offline: "You're offline. Connect to buy.",
    pending: PAYMENT_PENDING_MESSAGE,
    refused: "The payment didn't go through, and you haven't been charged.",
    undelivered:
      "Your payment went through. We'll finish your purchase as soon as we can, and you won't pay again.",
    finish: 'Finish it now',
    heldElsewhere:
      "Your plan is on another store account, or on hold. Change it there, so you don't pay twice.",
    storeFailed: "We couldn't finish that in {{store}}. Try again.",
    recovered: 'Payment received for {{product}}',
  },
  declinedPayment: {
    action: 'Was it declined?',
    title: 'Was the payment declined?',
    message: "You'll be able to buy again. If the first payment is approved after all, you'll pay twice.",
    confirm: 'Yes, it was declined',
    cancel: 'Keep waiting',
  },
  unusedPayment: {
    title: "You're due a refund",
    appStore:
      'A check was paid for twice, or for a car, plate or account you no longer have. Only you can ask Apple for the refund.',
    googlePlay:
      'A check was paid for twice, or for a car, plate or account you no longer have. Google Play will refund it automatically.',
    actions: { appStore: 'Ask Apple for a refund', googlePlay: 'See order history' },
  },
  deleteAccountWarning:
    "This doesn't cancel your subscription. Cancel it in {{store}} to stop being charged, or restore it on a new account.",
  errors: {
    plan_required: "Your plan doesn't include this. See plans under More, then Subscription.",
    not_on_sale: "This isn't on sale yet. You haven't been charged.",
    payment_pending: PAYMENT_PENDING_MESSAGE,
    receipt_owned_by_another_account:
      'That purchase belongs to another Tickover account. Sign in with that one to use it.',
    receipt_orphaned: 'That purchase was made by an account that has been deleted.',
    receipt_invalid: "The store couldn't confirm that purchase.",
    store_unreachable: "We can't reach the store right now. Try again in a moment.",
  } satisfies Record<BillingErrorCode, string>,
};
