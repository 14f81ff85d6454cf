export const billingStrings = {
  title: 'Subscription',
  lockedPrice: 'With {{plan}}, {{price}} a month',
  plans: {
    free: { name: 'Free' },
    basic: { name: 'Basic' },
    plus: { name: 'Plus' },
    premium: { name: 'Premium' },
  },
  errors: { plan_required: "Your plan doesn't include this. See plans under More, then Subscription." },
};
