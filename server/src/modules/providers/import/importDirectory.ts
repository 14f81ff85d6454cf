import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';

import type { ServerContext } from '../../../context';
import type { Transaction } from '../../../database/connection';
import { DATASETS, isTariffFile, type Dataset } from './datasets';
import { FileReport, type ProgressListener } from './fileReport';
import { deleteFingerprints, findFingerprint, lockImports, saveFingerprint, tryLockImports } from './queries';
import type { SeedFile } from './seedFile';

/** A file modified more recently than this may still be being written. */
const MIN_FILE_AGE_MS = 15_000;

type ImportDependencies = Pick<ServerContext, 'config' | 'database' | 'clock'>;

interface FileState {
  /** Relative to the data directory. */
  name: string;
  size: number;
  mtimeMs: number;
}

async function listDatasetFiles(dataDirectory: string, dataset: Dataset): Promise<FileState[]> {
  const directory = join(dataDirectory, dataset.name);
  const allFileNames = existsSync(directory) ? await readdir(directory) : [];
  // Editors and macOS leave hidden companions beside a file, with the same extension.
  const fileNames = allFileNames.filter((name) => dataset.fileNamePattern.test(name) && !/^[.~]/.test(name));

  return Promise.all(
    fileNames.sort().map(async (fileName) => {
      const { size, mtimeMs } = await stat(join(directory, fileName));
      return { name: `${dataset.name}/${fileName}`, size, mtimeMs };
    }),
  );
}

function assertRowsLoaded(dataset: Dataset, files: SeedFile[]): void {
  if (files.some((file) => file.report.loadedCount > 0 && !isTariffFile(file))) return;
  if (dataset.canBeEmpty && files.every(({ report }) => report.skippedCount === 0)) return;
  throw new Error(`No row could be loaded from the files in ${dataset.name}/`);
}

async function importDataset(
  { config, clock }: ImportDependencies,
  transaction: Transaction,
  dataset: Dataset,
  onProgress: ProgressListener,
): Promise<void> {
  const fileStates = await listDatasetFiles(config.dataDirectory, dataset);
  if (fileStates.length === 0) return onProgress(`${dataset.name}/: no seed file, so its rows are unchanged`);

  onProgress(`Reading ${fileStates.map(({ name }) => name).join(', ')}`);
  const files = fileStates.map(({ name }) => ({
    path: join(config.dataDirectory, name),
    report: new FileReport(name, onProgress),
  }));
  await dataset.importFiles(files, { datasetName: dataset.name, transaction, now: clock.now() });
  for (const { report } of files) onProgress(report.formatSummary());
  assertRowsLoaded(dataset, files);

  const fingerprint = JSON.stringify(fileStates);
  if (fingerprint !== JSON.stringify(await listDatasetFiles(config.dataDirectory, dataset))) {
    throw new Error(`The files in ${dataset.name}/ changed during the import`);
  }
  await saveFingerprint(transaction, dataset.name, fingerprint);
  await deleteFingerprints(transaction, dataset.dependents);
}

/** Imports every seed file in one transaction. A dataset that has no file keeps its rows. */
export async function importDirectory(
  dependencies: ImportDependencies,
  onProgress: ProgressListener,
): Promise<void> {
  const { dataDirectory } = dependencies.config;
  const fileStates = await Promise.all(DATASETS.map((dataset) => listDatasetFiles(dataDirectory, dataset)));
  if (fileStates.flat().length === 0) {
    const subdirectories = DATASETS.map(({ name }) => `${name}/`).join(', ');
    throw new Error(`No seed file is in ${subdirectories} under DATA_DIRECTORY=${dataDirectory}`);
  }

  await dependencies.database.transaction(async (transaction) => {
    if (!(await tryLockImports(transaction))) {
      onProgress('Waiting for another import to finish');
      await lockImports(transaction);
    }
    for (const dataset of DATASETS) await importDataset(dependencies, transaction, dataset, onProgress);
  });
}

async function importDatasetIfChanged(context: ServerContext, dataset: Dataset): Promise<void> {
  const fileStates = await listDatasetFiles(context.config.dataDirectory, dataset);
  const nowMs = context.clock.now().getTime();
  const isBeingWritten = fileStates.some(({ mtimeMs }) => Math.abs(nowMs - mtimeMs) < MIN_FILE_AGE_MS);
  if (fileStates.length === 0 || isBeingWritten) return;

  await context.database.transaction(async (transaction) => {
    if (!(await tryLockImports(transaction))) return;
    if ((await findFingerprint(transaction, dataset.name)) === JSON.stringify(fileStates)) return;
    await importDataset(context, transaction, dataset, (message) => context.logger.info(message));
  });
}

/** Each dataset has its own transaction, so that one bad file does not hold back the fuel prices. */
export async function importChangedDatasets(context: ServerContext): Promise<void> {
  for (const dataset of DATASETS) {
    await importDatasetIfChanged(context, dataset).catch((error: unknown) =>
      context.logger.error({ err: error, dataset: dataset.name }, 'Directory import failed'),
    );
  }
}
