import type { Answer } from '../intent';
import { joinParagraphs } from './wording';

/** Joins `answers` in order, without repeating a text, field or link. */
export function combineAnswers(answers: Answer[]): Answer {
  const linksByLabel = new Map(answers.flatMap(({ links }) => links).map((link) => [link.label, link]));
  return {
    text: joinParagraphs(...new Set(answers.map(({ text }) => text))),
    fieldsUsed: [...new Set(answers.flatMap(({ fieldsUsed }) => fieldsUsed))],
    links: [...linksByLabel.values()],
  };
}
