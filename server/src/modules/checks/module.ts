import type { ServerModule } from '../serverModule';
import {
  fetchDueChecksJob,
  recordVoidedPaymentsJob,
  refundDuePaymentsJob,
  startCheckFetchesJob,
} from './jobs';
import { registerCheckRoutes } from './routes';
import { exportChecks } from './service';
import { failUnfinishedFetches } from './settlement';

export const checksModule: ServerModule = {
  routes: registerCheckRoutes,
  jobs: [startCheckFetchesJob],
  cronJobs: [fetchDueChecksJob, refundDuePaymentsJob, recordVoidedPaymentsJob],
  onVehicleRemoved: failUnfinishedFetches,
  exportUserData: exportChecks,
};
