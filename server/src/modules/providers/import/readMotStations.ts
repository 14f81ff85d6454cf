import { parseFlag } from '../../../utils/parseFlag';
import type { ProviderValues } from '../tables';
import { SkippedRowError } from './fileReport';
import { formatAddress, formatName, parsePhoneNumber, requireText } from './parseFields';
import { resolvePosition } from './positions';
import { listPartnerSiteNumbers } from './queries';
import { readProviderCsv, type ImportContext, type LocatedRow, type SeedFile } from './seedFile';

const requiredColumns = ['Site_Number', 'Trading_Name', 'Postcode', 'Class_4'] as const;
const optionalColumns = ['Address1', 'Address2', 'Address3', 'Town', 'Phone'] as const;
type Column = (typeof requiredColumns | typeof optionalColumns)[number];

function parseStation(row: LocatedRow<Column>, partnerSiteNumbers: Set<string>): ProviderValues {
  const { values, location } = row;
  const name = formatName(requireText(values, 'Trading_Name'));
  const siteNumber = requireText(values, 'Site_Number').toUpperCase();
  if (!parseFlag(values.Class_4)) throw new SkippedRowError('does not test cars (Class_4)');
  if (partnerSiteNumbers.has(siteNumber)) throw new SkippedRowError('already listed as a partner');

  return {
    ...resolvePosition(row),
    externalId: siteNumber,
    kind: 'garage',
    name,
    address: formatAddress(
      [values.Address1, values.Address2, values.Address3, values.Town],
      location?.postcode ?? '',
    ),
    phone: parsePhoneNumber(values.Phone),
    services: [{ type: 'mot', priceGbpPence: null }],
  };
}

/** Reads DVSA's list of active MOT stations. */
export async function* readMotStations(file: SeedFile, { transaction }: ImportContext) {
  const partnerSiteNumbers = new Set(await listPartnerSiteNumbers(transaction));
  yield* readProviderCsv<Column>(file, transaction, {
    requiredColumns,
    optionalColumns,
    postcodeColumn: 'Postcode',
    parseRow: (row) => parseStation(row, partnerSiteNumbers),
  });
}
