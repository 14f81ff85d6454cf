import type { CronJob } from '../../jobs/job';
import { importChangedDatasets } from './import/importDirectory';

export const importChangedDatasetsJob: CronJob = {
  name: 'importChangedDatasets',
  schedule: '* * * * *',
  run: importChangedDatasets,
};
