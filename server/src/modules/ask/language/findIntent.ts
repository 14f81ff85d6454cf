import { sumBy } from '@tickover/contracts/common';
import MiniSearch from 'minisearch';

import type { Intent } from '../intent';
import { INTENTS } from '../intents';
import { extractFeatures, FOREIGN_TERM, isWordPair } from './features';
import { OUT_OF_SCOPE_EXAMPLES } from './outOfScope';
import { createKeywordMatcher, toTerms } from './terms';
import { splitWords } from './words';

/** How much an intent's nearest, second and third example count towards its score. */
const NEIGHBOUR_WEIGHTS = [0.6, 0.25, 0.15];
const MIN_SCORE = 0.38;

const WORD_PAIR_WEIGHT = 0.32;
const MIN_TERM_WEIGHT = 0.45;
const FOREIGN_TERM_WEIGHT = 0.55;

function parseExamples(texts: string[]): string[][] {
  return texts.map(splitWords).map(extractFeatures);
}

/** `intent` is undefined for the out-of-scope class, which is always a candidate. */
const classes = [
  ...INTENTS.map((intent) => ({
    intent,
    isCandidate: createKeywordMatcher(intent.keywords),
    examples: parseExamples(intent.examples),
  })),
  { intent: undefined, isCandidate: () => true, examples: parseExamples(OUT_OF_SCOPE_EXAMPLES) },
].map(({ examples, ...fields }) => {
  const index = new MiniSearch({
    fields: ['text'],
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
  });
  index.addAll(examples.map((features, id) => ({ id, text: features.join(' ') })));
  return { ...fields, examples, index };
});

/** Near 1 for a frequent term of one class, and lower the rarer or more evenly spread it is. */
function calculateTermWeight(term: string): number {
  const counts = classes.map(({ index }) => index.search(term).length).filter((count) => count > 0);
  const totalCount = sumBy(counts, (count) => count);
  const shares = counts.map((count) => count / totalCount);
  const entropy = -sumBy(shares, (share) => share * Math.log(share)) / Math.log(classes.length);
  return Math.max(MIN_TERM_WEIGHT, ((1 - entropy) * totalCount) / (totalCount + 1));
}

function calculateFeatureWeight(feature: string): number {
  if (feature === FOREIGN_TERM) return FOREIGN_TERM_WEIGHT;
  return isWordPair(feature) ? WORD_PAIR_WEIGHT : calculateTermWeight(feature);
}

const exampleFeatures = new Set(classes.flatMap(({ examples }) => examples.flat()));
const featureWeights = new Map(
  [...exampleFeatures].map((feature) => [feature, calculateFeatureWeight(feature)]),
);

function sumSquaredWeights(features: string[]): number {
  return sumBy(features, (feature) => (featureWeights.get(feature) ?? 0) ** 2);
}

const weightedClasses = classes.map(({ examples, ...fields }) => ({
  ...fields,
  exampleWeights: examples.map(sumSquaredWeights),
}));

/** From 0 to 1: the cosine similarity of `features` to the nearest examples of a class. */
function calculateScore(
  features: string[],
  { index, exampleWeights }: (typeof weightedClasses)[number],
): number {
  const questionWeight = sumSquaredWeights(features);
  const similarities = index
    .search(features.join(' '))
    .map(
      ({ id, terms }) =>
        sumSquaredWeights(terms) / Math.sqrt(questionWeight * (exampleWeights[Number(id)] ?? 1)),
    )
    .sort((first, second) => second - first);
  return sumBy([...NEIGHBOUR_WEIGHTS.entries()], ([rank, weight]) => weight * (similarities[rank] ?? 0));
}

/** Returns undefined when the nearest examples are out of scope, or none is near enough. */
export function findIntent(words: string[]): Intent | undefined {
  const features = extractFeatures(words);
  const keywordTerms = [...toTerms(words), ...features];
  const [best] = weightedClasses
    .filter(({ isCandidate }) => isCandidate(keywordTerms))
    .map((candidate) => ({ intent: candidate.intent, score: calculateScore(features, candidate) }))
    .sort((first, second) => second.score - first.score);
  return best && best.score >= MIN_SCORE ? best.intent : undefined;
}
