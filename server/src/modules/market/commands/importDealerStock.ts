import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { runCommand } from '../../../runCommand';
import { dealerSchema, importStock } from '../dealerStock/importStock';
import { readStockFile } from '../dealerStock/readStockFile';
import { createDirectoryPhotoReader } from '../dealerStock/stockPhotos';

const USAGE =
  'Usage: importDealerStock <dealer.json> <stock.csv> [--photos <directory>] [--allow-bulk-withdrawal]';

async function readDealerFile(dealerPath: string) {
  // TextDecoder removes a byte order mark, which JSON.parse refuses.
  const { data: dealer, error } = dealerSchema.safeParse(
    JSON.parse(new TextDecoder().decode(await readFile(dealerPath))),
  );
  if (error) throw new Error(`Invalid dealer file: path=${dealerPath}\n${z.prettifyError(error)}`);
  return dealer;
}

await runCommand(async (context) => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { photos: { type: 'string' }, 'allow-bulk-withdrawal': { type: 'boolean' } },
  });
  const [dealerPath, stockPath] = positionals;
  if (!dealerPath || !stockPath || positionals.length > 2) throw new Error(USAGE);

  const report = await importStock(context, {
    dealer: await readDealerFile(dealerPath),
    stock: await readStockFile(stockPath),
    readPhoto: await createDirectoryPhotoReader(values.photos ?? path.dirname(stockPath)),
    allowsBulkWithdrawal: values['allow-bulk-withdrawal'],
  });

  for (const problem of report.problems) console.error(problem);
  console.log(
    `Added ${report.addedCount}, updated ${report.updatedCount}, withdrew ${report.withdrawnCount}.`,
  );
  if (report.takenDownCount > 0) console.log(`Skipped ${report.takenDownCount} that had been taken down.`);
  if (report.problems.length > 0) process.exitCode = 1;
});
