import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getDistanceMiles, type Coordinates } from '@tickover/contracts/postcodes';
import { parse } from 'csv-parse/sync';

import { BUNDLED_DATA_DIRECTORY } from '../../paths';

export interface DistrictCentre extends Coordinates {
  district: string;
  town: string;
}

/** About 3,000 rows, so each process holds them in memory and no database needs seeding. */
export const districtCentres = parse<DistrictCentre>(
  readFileSync(join(BUNDLED_DATA_DIRECTORY, 'postcode-districts.csv')),
  { columns: true, cast: true, comment: '#' },
);

const centreByDistrict = new Map(districtCentres.map((centre) => [centre.district, centre]));

export function findDistrictCentre(district: string): DistrictCentre | undefined {
  return centreByDistrict.get(district);
}

export function getNearestDistrictCentre(origin: Coordinates): DistrictCentre {
  return districtCentres.reduce((nearest, centre) =>
    getDistanceMiles(origin, centre) < getDistanceMiles(origin, nearest) ? centre : nearest,
  );
}
