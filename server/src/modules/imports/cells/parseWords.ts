import type { RecordCategory } from '@tickover/contracts/records';

/** The first match applies, so "Service and MOT" is a service and "Fuel filter" is not fuel. */
const CATEGORY_PATTERNS: [RecordCategory, RegExp][] = [
  ['fuel', /^((super |premium )?(petrol|diesel|unleaded)|fuel|e5|e10|gas|refuel(ling)?|fill[- ]?up)$/i],
  ['charging', /^((ev |home |rapid )?charg(e|ing)|electricity)$/i],
  // Servicing one component must not complete the car's own service.
  [
    'repair',
    /^(air[- ]?con\w*|a\/c|gearbox|dsg|transmission|haldex|brakes?( fluid)?) (service|oil change)\b/i,
  ],
  ['service', /^(minor|major|interim|full)$/i],
  ['service', /\b(servic(e|ed|ing)|maintenance|oil (change|and filter|& filter))\b/i],
  ['tyres', /^(puncture|tyre) repairs?$/i],
  ['repair', /\brepairs?\b/i],
  ['mot', /\bm\.?o\.?t\b/i],
  ['tyres', /\b(tyres?|tires?|puncture|alignment)\b/i],
  ['insurance', /\binsurance\b/i],
  ['tax', /\b(tax|taxes|ved|road fund|registration)\b/i],
  [
    'repair',
    /\b(replace\w*|brakes?|discs|pads|clutch|battery|exhaust|suspension|(cam)?belt|wipers?|bulbs?|windscreen)\b/i,
  ],
];

/** True for what people type in a cell that has no value. */
export function isBlank(text: string): boolean {
  return /^([-–—?£\s]*|#?n\/?a|null|none|unknown|tbc)$/i.test(text);
}

export function isBlankOrZero(text = ''): boolean {
  return isBlank(text.replace(/[0.,]/g, ''));
}

export function findCategory(text: string): RecordCategory | undefined {
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}
