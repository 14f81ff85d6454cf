import {
  WORK_ITEM_LABELS,
  WORK_ITEMS,
  type RecordCategory,
  type WorkItem,
} from '@tickover/contracts/records';

/** The first match applies, so "Service and MOT" is a service and "Fuel filter" is not fuel. */
const CATEGORY_PATTERNS: [RecordCategory, RegExp][] = [
  ['fuel', /^(fuel|petrol|diesel|unleaded|gas|refuel(ling)?|fill[- ]?up)$/i],
  ['charging', /^((ev |home |rapid )?charg(e|ing)|electricity)$/i],
  ['service', /\b(servic(e|ed|ing)|maintenance|oil (change|and filter|& filter))\b/i],
  ['repair', /\brepairs?\b/i],
  ['mot', /\bm\.?o\.?t\b/i],
  ['tyres', /\b(tyres?|tires?|puncture|alignment)\b/i],
  ['insurance', /\binsurance\b/i],
  ['tax', /\b(tax|taxes|ved|registration)\b/i],
  [
    'repair',
    /\b(replace\w*|brakes?|clutch|battery|exhaust|suspension|(cam)?belt|wipers?|bulbs?|windscreen)\b/i,
  ],
];

const workItemsByLabel = new Map(WORK_ITEMS.map((item) => [WORK_ITEM_LABELS[item].toLowerCase(), item]));

/** True for what people type in a cell that has no value. */
export function isBlank(text: string): boolean {
  return /^([-–—?£\s]*|#?n\/?a|null|none|unknown|tbc)$/i.test(text);
}

/** Returns null when `text` means neither yes nor no. */
export function parseFlag(text: string): boolean | null {
  if (/^(y|yes|t|true|1([.,]0+)?|x|✓|✔)$/i.test(text)) return true;
  return /^(n|no|f|false|0([.,]0+)?)$/i.test(text) ? false : null;
}

export function findCategory(text: string): RecordCategory | undefined {
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Returns null unless every part of `text` is the label of a work item. */
export function parseWorkItems(text: string): WorkItem[] | null {
  const workItems = text.split(/[;,]/).map((label) => workItemsByLabel.get(label.trim().toLowerCase()));
  return workItems.every((workItem) => workItem !== undefined) ? [...new Set(workItems)] : null;
}
