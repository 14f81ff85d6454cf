import { groupIntoBatches } from '../../../utils/groupIntoBatches';
import { importPostcodes } from './importPostcodes';
import { readLocations } from './ocpi/readLocations';
import { readTariffs } from './ocpi/readTariffs';
import { unlistOtherProviders, upsertProviders } from './queries';
import { readForecourts } from './readForecourts';
import { readMotStations } from './readMotStations';
import { readPartners } from './readPartners';
import type { ImportContext, ProviderReader, SeedFile } from './seedFile';

/** A group of seed files that is always replaced whole. */
export interface Dataset {
  /** Also the name of its subdirectory in the data directory. */
  name: string;
  fileNamePattern: RegExp;
  /** The datasets whose rows are derived from this one, and so must be imported again after it. */
  dependents: string[];
  /** True when a file with no rows is a way to remove every provider, rather than a failed download. */
  canBeEmpty?: boolean;
  importFiles: (files: SeedFile[], context: ImportContext) => Promise<void>;
}

async function replaceProviders(
  files: SeedFile[],
  context: ImportContext,
  readProviders: ProviderReader,
): Promise<void> {
  const externalIds = new Set<string>();

  async function* readUniqueProviders(file: SeedFile) {
    for await (const { rowNumber, provider } of readProviders(file, context)) {
      if (externalIds.has(provider.externalId)) {
        file.report.addSkippedRow(rowNumber, 'an earlier row has the same ID');
        continue;
      }
      externalIds.add(provider.externalId);
      file.report.addLoadedRow();
      yield provider;
    }
  }

  for (const file of files) {
    for await (const batch of groupIntoBatches(readUniqueProviders(file))) {
      await upsertProviders(context.transaction, context.datasetName, batch);
    }
  }
  await unlistOtherProviders(context.transaction, context.datasetName, [...externalIds]);
}

export function isTariffFile({ report }: SeedFile): boolean {
  return /tariff[^/]*\.json$/i.test(report.fileName);
}

async function importChargePoints(files: SeedFile[], context: ImportContext): Promise<void> {
  const tariffByKey = await readTariffs(files.filter(isTariffFile), context.now);
  const locationFiles = files.filter((file) => !isTariffFile(file));
  await replaceProviders(locationFiles, context, (file) => readLocations(file, tariffByKey));
}

/** In import order: each dataset comes before its dependents. */
export const DATASETS: Dataset[] = [
  {
    name: 'postcodes',
    fileNamePattern: /^onspd.*\.csv$/i,
    dependents: ['partners', 'garages', 'fuel'],
    importFiles: importPostcodes,
  },
  {
    name: 'partners',
    fileNamePattern: /\.csv$/i,
    dependents: ['garages'],
    canBeEmpty: true,
    importFiles: (files, context) => replaceProviders(files, context, readPartners),
  },
  {
    name: 'garages',
    fileNamePattern: /\.csv$/i,
    dependents: [],
    importFiles: (files, context) => replaceProviders(files, context, readMotStations),
  },
  {
    name: 'fuel',
    fileNamePattern: /\.csv$/i,
    dependents: [],
    importFiles: (files, context) => replaceProviders(files, context, readForecourts),
  },
  { name: 'charging', fileNamePattern: /\.json$/i, dependents: [], importFiles: importChargePoints },
];
