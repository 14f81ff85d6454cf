import { stemmer } from 'stemmer';

import { PARTS } from './parts';
import { STOP_WORDS, SYNONYMS } from './synonyms';
import { isFaultCode, isYear, splitList, splitWords } from './words';

const MAX_PHRASE_WORD_COUNT = 6;
/** The stemmer would merge each with a word of another meaning, such as "one" with "on". */
const UNSTEMMED_WORDS = new Set([
  'one',
  'ones',
  'likely',
  'nearly',
  'ins',
  'expensive',
  'doing',
  'us',
  'totalled',
  'called',
  'manufactures',
  'booked',
  'coming',
  'confirmed',
  'insurer',
  'insurers',
  'minors',
  'fitted',
  'manufacturer',
]);

function buildPhraseKey(words: string[]): string {
  return words.map((word) => (UNSTEMMED_WORDS.has(word) ? word : stemmer(word))).join(' ');
}

function listPhraseEntries(term: string, phrases: string): [string, string][] {
  return splitList(phrases).map((phrase) => [buildPhraseKey(splitWords(phrase)), term]);
}

/** A stop word maps to the empty string. */
const termsByPhraseKey = new Map([
  ...Object.entries(SYNONYMS).flatMap(([term, synonyms]) => listPhraseEntries(term, `${term}, ${synonyms}`)),
  ...Object.entries(PARTS).flatMap(([term, { synonyms }]) => listPhraseEntries(term, `${term}, ${synonyms}`)),
  ...listPhraseEntries('', STOP_WORDS),
]);

function toUnlistedTerm(stem: string): string {
  if (isYear(stem)) return 'yearNumber';
  return /^\d+k?$/.test(stem) ? '' : stem;
}

/** The term of the longest listed phrase that `stems` starts with. */
function readTerm(stems: string[]): { term: string; wordCount: number } {
  for (let wordCount = stems.length; wordCount > 0; wordCount -= 1) {
    const term = termsByPhraseKey.get(stems.slice(0, wordCount).join(' '));
    if (term !== undefined) return { term, wordCount };
  }
  return { term: toUnlistedTerm(stems[0] ?? ''), wordCount: 1 };
}

/** Stems `words`, replaces synonyms and drops stop words: "whens my road tax run out" → when, tax, due. */
export function toTerms(words: string[]): string[] {
  const stems = words.map((word) => buildPhraseKey([isFaultCode(word) ? 'faultcode' : word]));
  const terms = [];
  for (let index = 0; index < stems.length;) {
    const { term, wordCount } = readTerm(stems.slice(index, index + MAX_PHRASE_WORD_COUNT));
    if (term !== '') terms.push(term);
    index += wordCount;
  }
  return terms;
}

export function parseTerms(text: string): string[] {
  return toTerms(splitWords(text));
}

/** The returned function tests whether its `terms` include every term of one of the comma-separated `keywords`. */
export function createKeywordMatcher(keywords: string): (terms: string[]) => boolean {
  const termGroups = splitList(keywords).map((keyword) => {
    const termGroup = parseTerms(keyword);
    if (termGroup.length === 0) throw new Error(`Keyword has only stop words: keyword=${keyword}`);
    return termGroup;
  });
  return (terms) => termGroups.some((termGroup) => termGroup.every((term) => terms.includes(term)));
}
