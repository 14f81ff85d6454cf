import type { ServerContext, UserDataExporter, VehicleRemovedListener } from '../context';
import type { App } from '../http/types';
import type { CronJob, Job } from '../jobs/job';

type RegisterRoutes = (app: App, context: ServerContext) => void | Promise<void>;

/** Everything that a feature adds to the API and the worker. */
export interface ServerModule {
  /** Routes that require a bearer token and can read `request.userId`. */
  routes?: RegisterRoutes;
  /** Routes that anyone can call. */
  publicRoutes?: RegisterRoutes;
  jobs?: Job[];
  cronJobs?: CronJob[];
  /** Also runs for each vehicle of an account that is being deleted. */
  onVehicleRemoved?: VehicleRemovedListener;
  exportUserData?: UserDataExporter;
}
