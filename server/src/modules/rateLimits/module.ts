import type { ServerModule } from '../serverModule';
import { deleteExpiredCountersJob } from './jobs';

export const rateLimitsModule: ServerModule = { cronJobs: [deleteExpiredCountersJob] };
