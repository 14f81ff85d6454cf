import type { ServerModule } from '../serverModule';
import { getSubscription } from './entitlements';
import { registerBillingRoutes } from './routes';

export const billingModule: ServerModule = {
  routes: registerBillingRoutes,
  exportUserData: async (context, userId) => ({ subscription: await getSubscription(context, userId) }),
};
