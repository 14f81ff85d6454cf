import type { ServerModule } from '../serverModule';
import { exportSubscription } from './entitlements';
import { refreshDueSubscriptionsJob } from './jobs';
import { registerBillingRoutes, registerStoreNotificationRoutes } from './routes';

export const billingModule: ServerModule = {
  routes: registerBillingRoutes,
  publicRoutes: registerStoreNotificationRoutes,
  cronJobs: [refreshDueSubscriptionsJob],
  exportUserData: exportSubscription,
};
