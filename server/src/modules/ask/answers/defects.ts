import { formatDate } from '@tickover/contracts/common';
import type { RecordOverview } from '@tickover/contracts/records';
import { stripManualReference, type MotDefect, type MotTest } from '@tickover/contracts/vehicles';

import type { Answer } from '../intent';
import type { Entities } from '../language/entities';
import { findPart, type Part } from '../language/parts';
import { parseTerms } from '../language/terms';
import { LINKS } from './links';
import { joinWithAnd } from './wording';

export function buildMotHistoryAnswer(text: string): Answer {
  return { text, fieldsUsed: ['motTests'], links: [LINKS.motHistory] };
}

export const NO_MOT_TESTS_ANSWER = buildMotHistoryAnswer('The register holds no MOT tests for this car.');

/** True when `parts` is undefined. Parts overlap through their work items, so "brakes" covers a brake disc. */
export function isAboutParts(defectText: string, parts: Part[] | undefined): boolean {
  if (!parts) return true;
  const defectWorkItems = parseTerms(defectText).flatMap((term) => findPart(term)?.workItems ?? []);
  return parts.some(({ workItems }) => workItems.some((workItem) => defectWorkItems.includes(workItem)));
}

/** ` mentioning the brakes in 2024`, with its leading space, or nothing. */
export function describeDefectFilter({ parts, period }: Entities): string {
  const partText = parts ? ` mentioning the ${joinWithAnd(parts.map(({ label }) => label))}` : '';
  return period ? `${partText} ${period.label}` : partText;
}

export function isFailureReason({ severity }: MotDefect): boolean {
  return severity !== 'advisory' && severity !== 'minor';
}

export function describeDefect({ text, severity }: MotDefect): string {
  const description = stripManualReference(text);
  return severity === 'dangerous' || severity === 'minor' ? `${description} (${severity})` : description;
}

export function describeLatestTest({ result, date }: MotTest): string {
  return `It ${result === 'pass' ? 'passed' : 'failed'} its latest test, on ${formatDate(date)}.`;
}

export function findFix(fixes: RecordOverview['fixedAdvisories'], test: MotTest, defect: MotDefect) {
  return fixes.find(({ motTestId, text }) => motTestId === test.id && text === defect.text);
}
