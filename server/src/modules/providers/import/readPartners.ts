import {
  SERVICE_TYPES,
  type GarageService,
  type OpeningHours,
  type OpeningPeriod,
  type ServiceType,
} from '@tickover/contracts/providers';
import { z } from 'zod';

import { parseFlag } from '../../../utils/parseFlag';
import { parsePriceGbpPence } from '../../../utils/parseNumber';
import type { ProviderValues } from '../tables';
import { SkippedRowError } from './fileReport';
import {
  ALL_DAY,
  formatAddress,
  parseOpeningPeriod,
  parsePhoneNumber,
  requireText,
  WEEKDAYS,
} from './parseFields';
import { resolvePosition } from './positions';
import { readProviderCsv, type ImportContext, type LocatedRow, type SeedFile } from './seedFile';

const MAX_PRICE_GBP_PENCE = 5_000_00;

const requiredColumns = ['id', 'kind', 'name', 'postcode', 'phone'] as const;
const optionalColumns = [
  'address',
  'lat',
  'lng',
  'booking_email',
  'mot_site_number',
  ...SERVICE_TYPES,
  ...WEEKDAYS,
] as const;
type Column = (typeof requiredColumns | typeof optionalColumns)[number];

function parseService(
  { values, addCorrection }: LocatedRow<Column>,
  type: ServiceType,
): GarageService | null {
  const text = values[type];
  if (text === '') return null;

  // `0` and `1` are flags, but `0.00` and `1.00` are prices.
  const isOffered = /[.,]/.test(text) ? null : parseFlag(text);
  if (isOffered !== null) return isOffered ? { type, priceGbpPence: null } : null;

  const priceGbpPence = parsePriceGbpPence(text);
  if (priceGbpPence === null) throw new SkippedRowError(`${type} is not a price in pounds, "yes" or "no"`);
  if (priceGbpPence <= MAX_PRICE_GBP_PENCE) return { type, priceGbpPence };

  addCorrection(`${type} price dropped because it is impossible`);
  return { type, priceGbpPence: null };
}

function parseDay(text: string, weekday: string): OpeningPeriod | null {
  if (/^(closed)?$/i.test(text)) return null;
  if (/^24 ?(h|hrs|hours)$/i.test(text)) return ALL_DAY;

  const [, opensText = '', closesText = ''] = /^(.+?) ?(?:-|–|to) ?(.+)$/i.exec(text) ?? [];
  const period = parseOpeningPeriod(opensText, closesText);
  // "8:00-5:30" means the afternoon far more often than the next morning, which must be written "05:30".
  const isAmbiguous = period !== null && period.closes < period.opens && /^\d[:.][\d:]+$/.test(closesText);
  if (period && !isAmbiguous) return period;
  throw new SkippedRowError(`${weekday} is not hours such as "08:00-17:30", "8am-5:30pm", "24h" or "closed"`);
}

function parseOpeningHours(values: Record<Column, string>): OpeningHours | null {
  const periods = WEEKDAYS.map((weekday) => parseDay(values[weekday], weekday));
  return periods.some((period) => period !== null) ? periods : null;
}

function parsePartner(row: LocatedRow<Column>): ProviderValues {
  const { values, location } = row;
  const kind = values.kind.toLowerCase();
  if (kind !== 'garage' && kind !== 'recovery') {
    throw new SkippedRowError('kind is not "garage" or "recovery"');
  }

  const phone = parsePhoneNumber(values.phone);
  if (phone === null) throw new SkippedRowError('phone is not a phone number');

  const openingHours = parseOpeningHours(values);
  const services = SERVICE_TYPES.flatMap((type) => parseService(row, type) ?? []);
  const bookingEmail = values.booking_email.toLowerCase() || null;
  if (bookingEmail && !z.email().safeParse(bookingEmail).success) {
    throw new SkippedRowError('booking_email is not an email address');
  }
  if (bookingEmail && (kind !== 'garage' || !openingHours || services.length === 0)) {
    throw new SkippedRowError('booking_email needs a garage with opening hours and a service');
  }

  return {
    externalId: requireText(values, 'id').toUpperCase(),
    kind,
    name: requireText(values, 'name').replace(/\s+/g, ' '),
    ...resolvePosition(row, values),
    address: formatAddress([values.address], location?.postcode ?? ''),
    phone,
    bookingEmail,
    motSiteNumber: values.mot_site_number.toUpperCase() || null,
    openingHours,
    services,
  };
}

/** Reads the operator's own list of bookable garages and mobile recovery services. */
export function readPartners(file: SeedFile, { transaction }: ImportContext) {
  return readProviderCsv<Column>(file, transaction, {
    requiredColumns,
    optionalColumns,
    postcodeColumn: 'postcode',
    parseRow: parsePartner,
  });
}
