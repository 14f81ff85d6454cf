import { INTENTS } from '../intents';
import { findPart } from './parts';
import { parseTerms, toTerms } from './terms';
import { MONTH_WORDS } from './words';

/** Replaces every term that no intent uses, so that one out-of-scope example stands for many subjects. */
export const FOREIGN_TERM = 'foreignTerm';

const WILDCARD = 'xxx';
const PAIR_SEPARATOR = '+';
/** These also tell intents apart, as in "battery health" and "steering has failed". */
const DISTINCTIVE_PARTS = ['battery', 'brake', 'steering'];
const MONTH_TERMS = MONTH_WORDS.flatMap(parseTerms);
const VEHICLE_REFERENCE = /\b(?:(?:my|the|this|our) (?:car|vehicle|motor|van|thing)s?|she|her|mine)\b/g;

const intentTerms = new Set(
  INTENTS.flatMap(({ keywords, examples }) => [...keywords.split(','), ...examples]).flatMap(parseTerms),
);

/** An example about one part or month serves for all of them. */
function generalizeTerm(term: string): string {
  if (findPart(term)) return 'part';
  if (MONTH_TERMS.includes(term)) return 'yearNumber';
  return intentTerms.has(term) && term !== WILDCARD ? term : FOREIGN_TERM;
}

function generalizeWord(word: string, clauseTerms: string[]): string {
  if (/^(my|our|its|this)$/.test(word)) return 'the';
  if (word === 'an') return 'a';

  const [term = word] = toTerms([word]);
  return clauseTerms.includes(term) ? generalizeTerm(term) : term;
}

/**
 * The terms of `words`, and their adjacent pairs. Pairs keep the stop words, which separate "how much was
 * my MOT" from "how much is an MOT".
 */
export function extractFeatures(words: string[]): string[] {
  const terms = toTerms(words);
  const pairs = words
    .join(' ')
    .replace(VEHICLE_REFERENCE, 'it')
    .split(' ')
    .map((word) => generalizeWord(word, terms))
    .map((word, index, generalWords) => [generalWords[index - 1], word].join(PAIR_SEPARATOR));
  const distinctiveParts = terms.filter((term) => DISTINCTIVE_PARTS.includes(term));
  return [...new Set([...terms.map(generalizeTerm), ...distinctiveParts, ...pairs])];
}

export function isWordPair(feature: string): boolean {
  return feature.includes(PAIR_SEPARATOR);
}
