import type { ImportField } from '@tickover/contracts/imports';

const MAX_HEADER_LENGTH = 60;
/** The words that other apps join into headers such as `IsFillToFull`, which a change of case runs together. */
const JOINED_WORD_PATTERN =
  /is|filled|fill|total|to|full|fuel|tank|missed|last|up|consumed|amount|unit|price|cost/g;

/**
 * Matched against a normalized header. The first match gives its field; of several columns with one field, the
 * earlier match is chosen.
 */
const HEADER_PATTERNS: [ImportField, RegExp][] = [
  ['ignored', /\b(mpg|economy|trip|next|due|expiry|average|avg|cumulative|running|since|id|100 ?km)\b/],
  ['ignored', /\bper (mile|mi|km|day|month)\b|^(miles|mi|km) per\b|^(fuel (type|grade)|date added|vat)$/],
  ['ignored', /^(start|starting|opening|previous|prev|last) (odometer|odo|mileage|miles|reading)\b/],
  ['date', /^date$/],
  ['date', /\bdate\b/],
  ['date', /^(data|datum|when|timestamp|datetime)$/],
  ['mileage', /\b(odometer|odo)\b/],
  ['mileage', /\b(mileage|milage)\b/],
  ['mileage', /^(total )?(miles|km|kms|kilomet(re|er)s)$|^((current|end) )?(reading|miles)$|^clock$/],
  ['unitPrice', /\bper (l|lt|ltr|lit(re|er)|gal|gallon|kwh|unit)\b|\b(unit|volume) (price|cost)\b|\bppl\b/],
  ['unitPrice', /^(fuel )?price (p|pence)$|^rate$/],
  ['hasMissedFill', /\bmissed\b/],
  ['isPartialFill', /\bpartial\b/],
  ['isFullTank', /^(is )?(fill to |tank )?(full|filled|brimmed)( tank| up| fill)?( y per n)?$/],
  ['kwh', /\bkwh\b/],
  ['quantity', /\b(lit(re|er)s?|ltrs?|gallons?|gal|volume)\b|^fuel (amount|consumed|quantity|added|l\b)|^l$/],
  ['cost', /\b(gross|incl? vat|grand total)\b/],
  ['cost', /\btotal\b/],
  ['cost', /^costs?( £| gbp)?$/],
  ['cost', /\b(costs?|amount|spend|spent)\b|^((price )?paid|bill)( £| gbp)?$/],
  ['cost', /\bprice\b|^(fuel )?(£|gbp)$/],
  ['quantity', /^fuel$/],
  ['workItems', /^work items$/],
  ['fixedAdvisories', /^advisories fixed$/],
  ['vehicleName', /^((car|vehicle)( name| reg)?|reg|registration)$/],
  ['garage', /\b(done|out|serviced|fitted) by$/],
  ['category', /\b(category|type|kind)\b/],
  [
    'description',
    /\b(description|details?|work|items?|title|what|job|summary|subtypes)\b|^(service|expense)$/,
  ],
  ['garage', /\b(garage|station|supplier|vendor|shop|workshop|dealer|provider|payee|where|location|brand)\b/],
  ['notes', /\b(notes?|comments?|remarks?|memo)\b/],
];

function splitJoinedWords(text: string): string {
  const words = text.match(JOINED_WORD_PATTERN) ?? [];
  return words.join('') === text ? words.join(' ') : text;
}

/** `IsFillToFull` becomes `is fill to full`, and `Price (p/L)` becomes `price p per l`. */
export function normalizeHeader(header: string): string {
  return header
    .replace(/kWh/g, 'kwh')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[a-z]+/g, splitJoinedWords)
    .replaceAll('/', ' per ')
    .replace(/[^\p{L}\d£]+/gu, ' ')
    .trim();
}

/** True for a header that can mean either the total or the price of a litre. */
export function isBarePriceHeader(header: string): boolean {
  return /^(fuel )?price( £| gbp)?$/.test(normalizeHeader(header));
}

/** A lower `rank` is a better match. */
export function matchHeader(header: string): { field: ImportField; rank: number } | null {
  if (header.length > MAX_HEADER_LENGTH) return null;
  const name = normalizeHeader(header);
  for (const [rank, [field, pattern]] of HEADER_PATTERNS.entries()) {
    if (pattern.test(name)) return { field, rank };
  }
  return null;
}
