import { SubscriptionScreen } from './SubscriptionScreen';

export const billingScreens = { Subscription: SubscriptionScreen };
