import { WORK_ITEM_LABELS, WORK_ITEMS, type WorkItem } from '@tickover/contracts/records';

const workItemsByName = new Map<string, WorkItem>([
  ...WORK_ITEMS.map((item) => [WORK_ITEM_LABELS[item].toLowerCase(), item] as const),
  ['cambelt', 'timingBelt'],
  ['cam belt', 'timingBelt'],
  ['wet belt', 'timingBelt'],
  ['oil filter', 'oilAndFilter'],
  ['pollen filter', 'cabinFilter'],
  ['pads', 'brakePads'],
  ['discs', 'brakeDiscs'],
  ['wiper blades', 'wipers'],
  ['tracking', 'wheelAlignment'],
]);

/** A description with one of these words can name work that was not done. */
const NOT_DONE_PATTERN =
  /\b(check|inspect|advis|recommend|quot|declin|need|due|next|top|bought|order|worn|not?\b|to do\b)|\?/;
const SEPARATOR_PATTERN = /[,;+&/\n]|\b(?:and|plus|with|including|incl?)\b\.?/;
const QUALIFIER_PATTERN = /\b(new|replac(e|ed|ement)|changed?|renewed|fitted|service|kit)\b/g;

/** Returns null unless every part of `text` is the name of a work item. */
export function parseWorkItems(text: string): WorkItem[] | null {
  const workItems = text.split(/[;,]/).map((name) => workItemsByName.get(name.trim().toLowerCase()));
  return workItems.every((workItem) => workItem !== undefined) ? [...new Set(workItems)] : null;
}

/** Matches only whole phrases, because a wrong match would complete a schedule item. */
export function findWorkItems(description: string): WorkItem[] {
  const text = description.toLowerCase().replace(/\boil (and|&|\+) filter/, 'oil filter');
  if (NOT_DONE_PATTERN.test(text)) return [];

  const workItems = text.split(SEPARATOR_PATTERN).flatMap((phrase) => {
    const name = phrase.replace(QUALIFIER_PATTERN, '').trim();
    return workItemsByName.get(name) ?? workItemsByName.get(name.replace(/^(front|rear) /, '')) ?? [];
  });
  return [...new Set(workItems)];
}
