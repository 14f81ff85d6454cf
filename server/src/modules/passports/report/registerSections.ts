// The checks that report what a register holds. Each builder names the fields that it publishes.
import {
  listHistoryFindings,
  listServicesNewestFirst,
  listSpecGroups,
  NOT_RECORDED,
  type CheckFact,
  type CheckResult,
} from '@tickover/contracts/checks';
import { formatDate, formatMiles } from '@tickover/contracts/common';
import type { Finding } from '@tickover/contracts/passports';

import { toFigure } from './format';
import type { SectionContent } from './model';

const MAX_LISTED_SERVICES = 20;
const PUBLIC_VIN_LENGTH = 4;

function toNote(fact: CheckFact): Finding {
  return { ...toFigure(fact), tone: 'neutral' };
}

export function buildHistorySection(result: CheckResult<'history'>): SectionContent {
  return {
    entries: listHistoryFindings(result).map(({ tone, label, summary, explanation, facts }) => ({
      tone,
      title: label,
      value: summary,
      detail: explanation,
      notes: facts.map(toNote),
    })),
  };
}

export function buildServiceSection(result: CheckResult<'service'>): SectionContent {
  const services = listServicesNewestFirst(result);
  return {
    entries: services.slice(0, MAX_LISTED_SERVICES).map(({ date, mileage, garage, work }) => ({
      tone: 'info',
      icon: 'service',
      title: formatDate(date),
      value: mileage === null ? '' : formatMiles(mileage),
      detail: [work.join(', '), garage].filter(Boolean).join(' · '),
    })),
    footnote:
      services.length > MAX_LISTED_SERVICES ? `These are the latest ${MAX_LISTED_SERVICES}.` : undefined,
  };
}

export function buildRecallSection({ recalls }: CheckResult<'recall'>): SectionContent {
  const outstandingFirst = recalls?.toSorted(
    (first, second) => Number(first.isFixed) - Number(second.isFixed),
  );
  return {
    entries: outstandingFirst?.map(({ title, isFixed, reference, date, defect, remedy }) => ({
      tone: isFixed ? 'success' : 'error',
      title,
      value: isFixed ? 'Fixed' : 'Outstanding',
      detail: [date && formatDate(date), reference].filter(Boolean).join(' · '),
      notes: isFixed
        ? []
        : [toNote({ label: 'Risk', value: defect }), toNote({ label: 'Repair', value: remedy })],
    })),
  };
}

export function buildSpecSection(result: CheckResult<'spec'>): SectionContent {
  const vinEnding = result.vin?.slice(-PUBLIC_VIN_LENGTH);
  return {
    factGroups: listSpecGroups(result).map(({ title, facts }) => ({ title, facts: facts.map(toFigure) })),
    tagGroups: [
      { title: 'Factory options', tags: result.factoryOptions ?? [NOT_RECORDED] },
      { title: 'Standard equipment', tags: result.standardEquipment ?? [NOT_RECORDED] },
    ].filter(({ tags }) => tags.length > 0),
    footnote:
      vinEnding && `The VIN ends in ${vinEnding}. Check that it matches the car and its V5C log book.`,
  };
}
