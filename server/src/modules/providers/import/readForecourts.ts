import { MS_PER_DAY } from '@tickover/contracts/common';
import {
  FUEL_GRADES,
  type FuelGrade,
  type FuelPrice,
  type OpeningHours,
} from '@tickover/contracts/providers';

import { parseFlag } from '../../../utils/parseFlag';
import type { ProviderValues } from '../tables';
import { SkippedRowError } from './fileReport';
import {
  ALL_DAY,
  formatAddress,
  formatName,
  parseDecimal,
  parseOpeningPeriod,
  parsePhoneNumber,
  requireText,
  WEEKDAYS,
} from './parseFields';
import { resolvePosition } from './positions';
import { readProviderCsv, type ImportContext, type LocatedRow, type SeedFile } from './seedFile';

const MIN_PENCE_PER_LITRE = 80;
const MAX_PENCE_PER_LITRE = 400;
const FUEL_CODES = { e10: 'E10', e5: 'E5', diesel: 'B7S', premiumDiesel: 'B7P' } as const;
/** ISO 8601 or `Date.prototype.toString`, with a UTC offset. Date.parse would guess at anything else. */
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$|^\w{3} \w{3} .+ GMT[+-]\d{4}/i;

const requiredColumns = [
  'forecourts.node_id',
  'forecourts.trading_name',
  'forecourts.location.postcode',
  'forecourts.location.latitude',
  'forecourts.location.longitude',
  'forecourts.fuel_price.E10',
  'forecourts.fuel_price.B7S',
] as const;

const optionalColumns = [
  'forecourt_update_timestamp',
  'forecourts.brand_name',
  'forecourts.public_phone_number',
  'forecourts.temporary_closure',
  'forecourts.permanent_closure',
  'forecourts.location.address_line_1',
  'forecourts.location.address_line_2',
  'forecourts.location.city',
  'forecourts.fuel_price.E5',
  'forecourts.fuel_price.B7P',
  ...Object.values(FUEL_CODES).map((code) => `forecourts.price_submission_timestamp.${code}` as const),
  ...WEEKDAYS.flatMap((weekday) => Object.values(getHoursColumns(weekday))),
] as const;

type Column = (typeof requiredColumns | typeof optionalColumns)[number];

function getHoursColumns(weekday: (typeof WEEKDAYS)[number]) {
  const prefix = `forecourts.opening_times.usual_days.${weekday}` as const;
  return {
    opens: `${prefix}.open_time`,
    closes: `${prefix}.close_time`,
    isAllDay: `${prefix}.is_24_hours`,
  } as const;
}

/** Accepts pence or, as some forecourts report, pounds. Returns null for an impossible price. */
function parsePencePerLitre(text: string): number | null {
  const amount = parseDecimal(text.replace(/^£\s*|\s*(p|ppl|pence)$/i, '')) ?? 0;
  const pence = [amount, amount * 100].find(
    (candidate) => candidate >= MIN_PENCE_PER_LITRE && candidate <= MAX_PENCE_PER_LITRE,
  );
  return pence === undefined ? null : Math.round(pence * 10) / 10;
}

function parsePriceTimestamp(text: string, now: Date): string | null {
  const timestamp = TIMESTAMP_PATTERN.test(text) ? Date.parse(text) : NaN;
  return timestamp <= now.getTime() + MS_PER_DAY ? new Date(timestamp).toISOString() : null;
}

function parseFuelPrice(
  { values, addCorrection }: LocatedRow<Column>,
  grade: FuelGrade,
  now: Date,
): FuelPrice | null {
  const code = FUEL_CODES[grade];
  const priceText = values[`forecourts.fuel_price.${code}`];
  if (priceText === '') return null;

  const pencePerLitre = parsePencePerLitre(priceText);
  const timestampText =
    values[`forecourts.price_submission_timestamp.${code}`] || values.forecourt_update_timestamp;
  const updatedAt = parsePriceTimestamp(timestampText, now);
  if (pencePerLitre !== null && updatedAt !== null) return { grade, pencePerLitre, updatedAt };

  const cause = pencePerLitre === null ? 'it is impossible' : 'it has no past timestamp with a UTC offset';
  addCorrection(`${code} price dropped because ${cause}`);
  return null;
}

function parseOpeningHours(values: Record<Column, string>): OpeningHours | null {
  const periods = WEEKDAYS.map(getHoursColumns).map(({ opens, closes, isAllDay }) =>
    parseFlag(values[isAllDay]) ? ALL_DAY : parseOpeningPeriod(values[opens], values[closes]),
  );
  // A forecourt that reports no hours has 00:00 to 00:00 on every day.
  return periods.some((period) => period !== null) ? periods : null;
}

function parseForecourt(row: LocatedRow<Column>, now: Date): ProviderValues {
  const { values, location } = row;
  if (parseFlag(values['forecourts.permanent_closure'])) throw new SkippedRowError('permanently closed');
  if (parseFlag(values['forecourts.temporary_closure'])) throw new SkippedRowError('temporarily closed');

  const addressLines = [
    values['forecourts.location.address_line_1'],
    values['forecourts.location.address_line_2'],
    values['forecourts.location.city'],
  ];
  return {
    externalId: requireText(values, 'forecourts.node_id'),
    kind: 'fuel',
    name: formatName(requireText(values, 'forecourts.trading_name')),
    ...resolvePosition(row, {
      lat: values['forecourts.location.latitude'],
      lng: values['forecourts.location.longitude'],
      address: addressLines.join(),
    }),
    brand: formatName(values['forecourts.brand_name']) || null,
    address: formatAddress(addressLines, location?.postcode ?? ''),
    phone: parsePhoneNumber(values['forecourts.public_phone_number']),
    openingHours: parseOpeningHours(values),
    fuelPrices: FUEL_GRADES.flatMap((grade) => parseFuelPrice(row, grade, now) ?? []),
  };
}

/** Reads the CSV download of the government's Fuel Finder. */
export function readForecourts(file: SeedFile, { transaction, now }: ImportContext) {
  return readProviderCsv<Column>(file, transaction, {
    requiredColumns,
    optionalColumns,
    postcodeColumn: 'forecourts.location.postcode',
    parseRow: (row) => parseForecourt(row, now),
  });
}
