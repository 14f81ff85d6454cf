import type { Store } from '@tickover/contracts/billing';

export const STORE_LINKS: Record<Store, { subscriptions: string; refunds: string }> = {
  appStore: {
    subscriptions: 'https://apps.apple.com/account/subscriptions',
    refunds: 'https://reportaproblem.apple.com',
  },
  googlePlay: {
    subscriptions: 'https://play.google.com/store/account/subscriptions',
    refunds: 'https://play.google.com/store/account/orderhistory',
  },
};
