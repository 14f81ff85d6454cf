import type { IsoDate } from '@tickover/contracts/common';
import type { RecordCategory } from '@tickover/contracts/records';

import { findPart, PARTS, type Part } from './parts';
import { extractPeriod, PERIOD_WORDS, type Period } from './period';
import { parseTerms, toTerms } from './terms';
import { isFaultCode } from './words';

/** What a question names. An entity that it does not name is undefined, never empty. */
export interface Entities {
  terms: string[];
  period?: Period;
  parts?: Part[];
  categories?: RecordCategory[];
  faultCodes?: string[];
}

/** Entities as they are read from the text. An intent never receives an unclear period. */
export type ParsedEntities = Omit<Entities, 'period'> & { period?: Period | 'unclear' };

export const ENTITY_NAMES = ['period', 'parts', 'categories', 'faultCodes'] as const;
export type EntityName = (typeof ENTITY_NAMES)[number];

const CATEGORIES_BY_TERM = new Map<string, RecordCategory[]>([
  ['fuel', ['fuel']],
  ['fill', ['fuel']],
  ['charge', ['charging']],
  ['electric', ['charging']],
  ['service', ['service']],
  ['fix', ['repair']],
  ['maintenance', ['service', 'repair', 'tyres']],
  ['tyre', ['tyres']],
  ['mot', ['mot']],
  ['insurance', ['insurance']],
  ['tax', ['tax']],
]);

/** A charge of money, not of a battery. */
const BILLING_CHARGE_PATTERN = /\b(charged|charge (me|us|for)|garage charge)\b/g;

const ALL_TIME_TERMS = parseTerms('total ever all time');

/** The terms that can make up the mention of each entity. */
const ENTITY_TERMS: Record<EntityName, string[]> = {
  period: ['yearNumber', ...ALL_TIME_TERMS, ...PERIOD_WORDS.flatMap(parseTerms)],
  parts: [...Object.keys(PARTS), ...parseTerms('front rear back')],
  categories: [...CATEGORIES_BY_TERM.keys()],
  faultCodes: ['faultCode'],
};

function toDistinctItems<Item>(items: Item[]): Item[] | undefined {
  return items.length === 0 ? undefined : [...new Set(items)];
}

export function extractEntities(words: string[], today: IsoDate): ParsedEntities {
  const terms = toTerms(words);
  const categoryTerms = parseTerms(words.join(' ').replace(BILLING_CHARGE_PATTERN, ''));
  return {
    terms,
    period: extractPeriod(words, today),
    parts: toDistinctItems(terms.flatMap((term) => findPart(term) ?? [])),
    categories: toDistinctItems(categoryTerms.flatMap((term) => CATEGORIES_BY_TERM.get(term) ?? [])),
    faultCodes: toDistinctItems(words.filter(isFaultCode).map((word) => word.toUpperCase())),
  };
}

/** True when `terms` name entities of the given kinds and nothing else, as "and last year?" does. */
export function hasOnlyEntities(terms: string[], entityNames: readonly EntityName[] = []): boolean {
  const entityTerms = entityNames.flatMap((name) => ENTITY_TERMS[name]);
  return terms.length > 0 && terms.every((term) => entityTerms.includes(term));
}

/** A follow-up keeps the period or the subject of the question before it, whichever it does not name. */
export function mergeEntities(previous: ParsedEntities, followUp: ParsedEntities): ParsedEntities {
  const hasSubject = Boolean(followUp.parts ?? followUp.categories ?? followUp.faultCodes);
  const isAllTime = followUp.terms.some((term) => ALL_TIME_TERMS.includes(term));
  // Without its period, the "last" of "last year" would ask for the last bill.
  const previousTerms = previous.period
    ? previous.terms.filter((term) => !ENTITY_TERMS.period.includes(term))
    : previous.terms;
  return {
    ...(hasSubject ? followUp : previous),
    terms: [...previousTerms, ...followUp.terms],
    period: followUp.period ?? (isAllTime ? undefined : previous.period),
  };
}
