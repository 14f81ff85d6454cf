import { convertKilometresToMiles } from '@tickover/contracts/common';
import { getDistanceMiles } from '@tickover/contracts/postcodes';
import { findDistrictCentre } from '@tickover/server/modules/postcodes/districts';
import { readCsvRows } from '@tickover/server/utils/readCsvRows';

const REFERENCE_FORMAT = { requiredColumns: ['postcode', 'latitude', 'longitude'] } as const;

const referencePath = process.argv[2];
if (!referencePath) throw new Error('Expected the path of a CSV file with postcode, latitude and longitude');

const errorsKm: number[] = [];
const missingDistricts: string[] = [];
for await (const { values } of readCsvRows(referencePath, REFERENCE_FORMAT, console.warn)) {
  const centre = findDistrictCentre(values.postcode);
  const reference = { lat: Number(values.latitude), lng: Number(values.longitude) };
  if (centre) errorsKm.push(getDistanceMiles(centre, reference) / convertKilometresToMiles(1));
  else missingDistricts.push(values.postcode);
}

errorsKm.sort((first, second) => first - second);
const getPercentile = (fraction: number) => errorsKm[Math.ceil(errorsKm.length * fraction) - 1]?.toFixed(2);
console.log(`Compared ${errorsKm.length} districts; missing: ${missingDistricts.join(' ') || 'none'}`);
console.log(`Error in km: median=${getPercentile(0.5)}, p95=${getPercentile(0.95)}, max=${getPercentile(1)}`);
