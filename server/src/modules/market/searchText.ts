import { toDisplayCase } from '../vehicles/register/displayCase';
import type { NewListingRow } from './tables';

const MAKE_ALIASES = [
  { make: 'Volkswagen', alias: 'VW' },
  { make: 'Mercedes-Benz', alias: 'Mercedes' },
  { make: 'Mercedes-Benz', alias: 'Mercedes Benz' },
  { make: 'Land Rover', alias: 'Landrover' },
];

const PUNCTUATION_PATTERN = /[^\p{L}\d\s]/gu;

type SearchableFacts = Pick<
  NewListingRow,
  'make' | 'model' | 'variant' | 'colour' | 'year' | 'fuelType' | 'gearbox' | 'bodyStyle' | 'dealerName'
>;

function removeAccents(text: string): string {
  return text.normalize('NFKD').replace(/\p{Mark}/gu, '');
}

function splitWords(text: string, punctuationReplacement: string): string[] {
  const spacedText = removeAccents(text).toLowerCase().replaceAll(',', ' ');
  return spacedText.replace(PUNCTUATION_PATTERN, punctuationReplacement).match(/\S+/g) ?? [];
}

/** Gives each spelling of a model one value to filter by: `GOLF` and `golf` → `Golf`. */
export function normalizeModel(model: string): string {
  return toDisplayCase(removeAccents(model).replace(/\s+/g, ' '));
}

/** As `normalizeModel`, and expands short names: `Škoda` → `Skoda`, `vw` → `Volkswagen`. */
export function normalizeMake(make: string): string {
  const name = normalizeModel(make);
  return MAKE_ALIASES.find(({ alias }) => alias === name)?.make ?? name;
}

/** Returns the columns that a search reads. `searchText` holds `CR-V` as `crv`, and as `cr` and `v`. */
export function buildSearchColumns(facts: SearchableFacts) {
  const make = normalizeMake(facts.make);
  const model = normalizeModel(facts.model);
  const aliases = MAKE_ALIASES.filter((entry) => entry.make === make).map(({ alias }) => alias);
  const { variant, colour, year, fuelType, gearbox, bodyStyle, dealerName } = facts;

  const text = [
    make,
    ...aliases,
    model,
    variant,
    colour,
    year,
    fuelType,
    gearbox,
    bodyStyle,
    dealerName,
  ].join(' ');
  const words = new Set([...splitWords(text, ''), ...splitWords(text, ' ')]);
  return { make, model, searchText: ` ${[...words].join(' ')}` };
}

/** One LIKE pattern per word of `text`, matching the start of a word. Wildcards are removed as punctuation. */
export function buildSearchPatterns(text: string): string[] {
  return splitWords(text, '').map((word) => `% ${word}%`);
}
