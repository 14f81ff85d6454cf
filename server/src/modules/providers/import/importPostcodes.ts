import { normalizePostcode } from '@tickover/contracts/postcodes';

import { groupIntoBatches } from '../../../utils/groupIntoBatches';
import { deleteAllPostcodes, insertPostcodes } from '../../postcodes/queries';
import type { PostcodeRow } from '../../postcodes/tables';
import { isWithinUk, parseCoordinates } from './positions';
import { readSeedRows, type ImportContext, type SeedFile } from './seedFile';

const FORMAT = { requiredColumns: ['pcds', 'lat', 'long'] } as const;

/** Terminated postcodes are kept, because businesses' addresses still use them. */
async function* readPostcodes(file: SeedFile): AsyncGenerator<PostcodeRow> {
  for await (const { rowNumber, values } of readSeedRows(file, FORMAT)) {
    const postcode = normalizePostcode(values.pcds);
    // The directory writes latitude 99.999999 for a postcode with no position.
    const coordinates = parseCoordinates(values.lat, values.long);

    if (postcode === null) {
      file.report.addSkippedRow(rowNumber, 'pcds is not a postcode');
    } else if (coordinates === null || !isWithinUk(coordinates)) {
      file.report.addSkippedRow(rowNumber, 'no position in the UK');
    } else {
      file.report.addLoadedRow();
      yield { postcode, ...coordinates };
    }
  }
}

/** Replaces the exact postcodes with those of the ONS Postcode Directory. */
export async function importPostcodes(files: SeedFile[], { transaction }: ImportContext): Promise<void> {
  await deleteAllPostcodes(transaction);
  for (const file of files) {
    for await (const batch of groupIntoBatches(readPostcodes(file))) {
      await insertPostcodes(transaction, batch);
    }
  }
}
