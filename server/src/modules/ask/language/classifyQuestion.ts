import type { IsoDate } from '@tickover/contracts/common';

import type { Question } from '../../../services/answerService';
import type { Intent } from '../intent';
import { INTENTS } from '../intents';
import { dangerIntent, DECISIVE_DANGER_KEYWORDS } from '../intents/danger';
import {
  ENTITY_NAMES,
  extractEntities,
  hasOnlyEntities,
  mergeEntities,
  type ParsedEntities,
} from './entities';
import { findIntent } from './findIntent';
import { OUT_OF_SCOPE_EXAMPLES, OUT_OF_SCOPE_KEYWORDS } from './outOfScope';
import { PARTS } from './parts';
import { extractPeriod, PERIOD_WORDS } from './period';
import { splitSentences, type Sentence } from './sentences';
import { createSpellingCorrector } from './spelling';
import { STOP_WORDS, SYNONYMS } from './synonyms';
import { createKeywordMatcher, parseTerms, toTerms } from './terms';
import { splitList, splitWords } from './words';

export interface IntentMatch {
  intent: Intent;
  entities: ParsedEntities;
}

interface ClassifierContext {
  today: IsoDate;
  /** Its words are read as "car". */
  vehicleName: string;
}

const MAX_LIST_ITEM_TERM_COUNT = 2;
/** A clause of only these terms has no subject of its own, as "when is the next one due?" has not. */
const SUBJECTLESS_TERMS = splitList(
  'when, what, who, where, why, how long, was, will, should, next, last, one, due, valid, until, left, date, done, ago, still, up, number, phone, their, another, per year',
).flatMap(parseTerms);

const isDangerous = createKeywordMatcher(DECISIVE_DANGER_KEYWORDS);
const isDangerCandidate = createKeywordMatcher(dangerIntent.keywords);
const isOutOfScope = createKeywordMatcher(OUT_OF_SCOPE_KEYWORDS);
const hasVehicleSubject = createKeywordMatcher('mot, tax, ulez, registration, mileage, policy, mpg, recall');
const correctSpelling = createSpellingCorrector(
  [
    ...INTENTS.flatMap(({ keywords, examples }) => [keywords, ...examples]),
    ...Object.values(SYNONYMS),
    ...Object.values(PARTS).flatMap(({ label, synonyms }) => [label, synonyms]),
    ...OUT_OF_SCOPE_EXAMPLES,
    ...PERIOD_WORDS,
    OUT_OF_SCOPE_KEYWORDS,
    DECISIVE_DANGER_KEYWORDS,
    STOP_WORDS,
  ].flatMap(splitWords),
);

function hasNoSubject(terms: string[]): boolean {
  return terms.length > 0 && terms.every((term) => SUBJECTLESS_TERMS.includes(term));
}

function matchFollowUp(
  words: string[],
  entities: ParsedEntities,
  previous: IntentMatch,
): IntentMatch | undefined {
  const { terms } = entities;
  const mergedEntities = mergeEntities(previous.entities, entities);
  if (hasOnlyEntities(terms, previous.intent.entityNames)) {
    return { intent: previous.intent, entities: mergedEntities };
  }
  if (!hasNoSubject(terms)) return undefined;

  const [keyword = ''] = splitList(previous.intent.keywords);
  const intent = findIntent([...words, ...splitWords(previous.entities.parts ? 'part' : keyword)]);
  return intent && { intent, entities: mergedEntities };
}

function matchClause(
  words: string[],
  previous: IntentMatch | undefined,
  today: IsoDate,
): IntentMatch | undefined {
  const entities = extractEntities(words, today);
  if (isOutOfScope(entities.terms)) return undefined;

  const followUp = previous && matchFollowUp(words, entities, previous);
  if (followUp) return followUp;

  const intent = findIntent(words);
  return intent && { intent, entities };
}

/** A short sentence counts as the item of a list ("MOT, tax and insurance") unless a question follows it. */
function isRequest({ isQuestion, clauses }: Sentence, index: number, sentences: Sentence[]): boolean {
  if (isQuestion) return true;
  const isShort = clauses.every((words) => toTerms(words).length <= MAX_LIST_ITEM_TERM_COUNT);
  return (
    (isShort || sentences.length === 1) && !sentences.slice(index).some((sentence) => sentence.isQuestion)
  );
}

function listWords(sentences: Sentence[]): string[] {
  return sentences.flatMap(({ clauses }) => clauses.flat());
}

/** In "fuel and repairs last year", the period of the last item applies to the items before it. */
function shareClosingPeriod(matches: IntentMatch[]): IntentMatch[] {
  const lastMatch = matches.at(-1);
  if (!lastMatch?.entities.categories && !lastMatch?.entities.parts) return matches;
  const { period } = lastMatch.entities;
  return matches.map((match) =>
    match.intent === lastMatch.intent && !match.entities.period
      ? { ...match, entities: { ...match.entities, period } }
      : match,
  );
}

/** In "In 2025, what did I spend?", a statement that is only a period applies to the questions. */
function shareStatedPeriod(matches: IntentMatch[], statements: Sentence[], today: IsoDate): IntentMatch[] {
  const periodStatements = statements.filter((statement) =>
    hasOnlyEntities(toTerms(listWords([statement])), ['period']),
  );
  const period = extractPeriod(listWords(periodStatements), today);
  return matches.map(({ intent, entities }) => ({
    intent,
    entities: { ...entities, period: entities.period ?? period },
  }));
}

/** Matches each clause that asks something. If none matches, the text is read as one clause, context included. */
function matchSentences(
  sentences: Sentence[],
  previous: IntentMatch | undefined,
  today: IsoDate,
): IntentMatch[] {
  const requests = sentences.filter(isRequest);
  const statements = sentences.filter((sentence) => !requests.includes(sentence));
  // In "I got a parking ticket, what will it cost?", the question takes its subject from the statement.
  if (isOutOfScope(toTerms(listWords(statements))) && !hasVehicleSubject(toTerms(listWords(requests)))) {
    return [];
  }

  const matches: IntentMatch[] = [];
  for (const words of requests.flatMap(({ clauses }) => clauses)) {
    const match = matchClause(words, matches.at(-1) ?? previous, today);
    if (match) matches.push(match);
  }
  if (matches.length > 0) return shareStatedPeriod(shareClosingPeriod(matches), statements, today);

  const match = matchClause(listWords(sentences), previous, today);
  return match ? [match] : [];
}

/** Danger counts wherever it is mentioned: in context, and beside an out-of-scope subject. */
function hasDanger(sentences: Sentence[]): boolean {
  const passages = [
    listWords(sentences),
    ...sentences.flatMap(({ clauses }) => clauses).filter((words) => words.length > 1),
  ];
  return passages.some((words) => {
    const terms = toTerms(words);
    return isDangerous(terms) || (isDangerCandidate(terms) && findIntent(words) === dangerIntent);
  });
}

export function hasOutOfScopeQuestion(text: string): boolean {
  const questions = splitSentences(text, correctSpelling).filter(({ isQuestion }) => isQuestion);
  return questions
    .flatMap(({ clauses }) => clauses)
    .map(toTerms)
    .some(isOutOfScope);
}

/** Returns what the question asks, in order but with danger first. Empty when it is out of scope. */
export function classifyQuestion(
  { text, earlierTexts }: Question,
  context: ClassifierContext,
): IntentMatch[] {
  const vehicleWords = splitWords(context.vehicleName).flatMap((word) => [word, `${word}s`]);
  const sentences = splitSentences(text, (word) => (isVehicleWord(word) ? 'car' : correctSpelling(word)));
  const terms = toTerms(listWords(sentences));

  /** A word that is a question by itself keeps its meaning: the "range" of a Range Rover. */
  function isVehicleWord(word: string): boolean {
    return vehicleWords.includes(word) && !findIntent([word]);
  }

  const isFollowUp = hasNoSubject(terms) || hasOnlyEntities(terms, ENTITY_NAMES);
  const [previousText, ...olderTexts] = earlierTexts;
  const previous =
    previousText !== undefined && isFollowUp
      ? classifyQuestion({ text: previousText, earlierTexts: olderTexts }, context).at(-1)
      : undefined;

  const matches = matchSentences(sentences, previous, context.today).filter(
    ({ intent }) => intent !== dangerIntent,
  );
  return hasDanger(sentences) ? [{ intent: dangerIntent, entities: { terms } }, ...matches] : matches;
}
