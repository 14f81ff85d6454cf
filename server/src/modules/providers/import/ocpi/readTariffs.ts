import { SkippedRowError } from '../fileReport';
import { parseOrSkipRow, type SeedFile } from '../seedFile';
import { readOcpiObjects } from './readOcpiObjects';
import { buildOcpiKey, describeInvalidObject, tariffSchema, type OcpiTariff } from './schemas';

const MAX_PENCE_PER_KWH = 200;

export interface EnergyTariff {
  key: string;
  pencePerKwh: number;
  /** True for the price that a driver pays by card, with no subscription. */
  isAdHoc: boolean;
}

function isTariffActive({ start_date_time: start, end_date_time: end }: OcpiTariff, now: Date): boolean {
  return (!start || start <= now.toISOString()) && (!end || end > now.toISOString());
}

function parseTariff(value: unknown, now: Date): EnergyTariff {
  const { data: tariff, error } = tariffSchema.safeParse(value);
  if (error) throw new SkippedRowError(describeInvalidObject(error));
  if (tariff.currency !== 'GBP') throw new SkippedRowError('currency is not GBP');
  if (!isTariffActive(tariff, now)) throw new SkippedRowError('not currently valid');

  const pricesPence = tariff.elements
    .flatMap((element) => element.price_components)
    .filter(({ type }) => type === 'ENERGY')
    .map(({ price, vat }) => price * (100 + (vat ?? 0)));
  if (pricesPence.length === 0) throw new SkippedRowError('no ENERGY price');

  // A price that varies, such as by time of day, is shown at its highest.
  const pencePerKwh = Math.round(Math.max(...pricesPence) * 10) / 10;
  if (pencePerKwh < 0 || pencePerKwh > MAX_PENCE_PER_KWH) {
    throw new SkippedRowError('impossible ENERGY price');
  }
  return { key: buildOcpiKey(tariff), pencePerKwh, isAdHoc: tariff.type === 'AD_HOC_PAYMENT' };
}

export async function readTariffs(files: SeedFile[], now: Date): Promise<Map<string, EnergyTariff>> {
  const tariffByKey = new Map<string, EnergyTariff>();
  for (const { path, report } of files) {
    for await (const { rowNumber, value } of readOcpiObjects(path)) {
      const tariff = parseOrSkipRow(report, rowNumber, () => parseTariff(value, now));
      if (!tariff) continue;
      tariffByKey.set(tariff.key, tariff);
      report.addLoadedRow();
    }
  }
  return tariffByKey;
}
