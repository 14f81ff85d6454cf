import type { CronJob } from '../../jobs/job';
import { listExpiredOrphans } from './queries';
import { purgeOrphan } from './service';

const MAX_ORPHANS_PER_RUN = 5_000;

export const deleteOrphanedFilesJob: CronJob = {
  name: 'deleteOrphanedFiles',
  schedule: '* * * * *',
  async run(context) {
    const orphans = await listExpiredOrphans(context.database, context.clock.now(), MAX_ORPHANS_PER_RUN);
    for (const { storageKey } of orphans) await purgeOrphan(context, storageKey);
  },
};
