import { normalizeText, splitWords } from './words';

export interface Sentence {
  /** False for context, such as "I'm selling it next week". */
  isQuestion: boolean;
  /** The words of each part between conjunctions. */
  clauses: string[][];
}

const SENTENCE_END = /[.,;:?!\n–—]| - | (?:but|because|cos|coz) /;
/** Where a question starts in text with no punctuation. */
const QUESTION_OPENING =
  / (?=(?:whens|whats|(?:when|what) (?:is|was|does|did|do|are|were|should)|how (?:much|many|long|old|far)) )/;
const CONJUNCTION = /\b(?:and|(?<!cat |category )n|or|also|plus|as well as)\b/;
const QUESTION_START =
  /^(?:(?:so|but|oh|ok|hi|hey|just|please) )*(?:and|also|plus|wh(?:at|en|o|ere)s?|which|why|hows?|is|are|am|was|were|has|have|do|does|did|can|could|will|would|should|any|anything|tell|show|give|list|remind)\b/;

/** `correctWord` is applied to every word first. */
export function splitSentences(text: string, correctWord: (word: string) => string): Sentence[] {
  return normalizeText(text)
    .split(SENTENCE_END)
    .flatMap((part) => splitWords(part).map(correctWord).join(' ').split(QUESTION_OPENING))
    .map((sentence) => ({
      isQuestion: QUESTION_START.test(sentence),
      clauses: sentence
        .split(CONJUNCTION)
        .map(splitWords)
        .filter((words) => words.length > 0),
    }))
    .filter(({ clauses }) => clauses.length > 0);
}
