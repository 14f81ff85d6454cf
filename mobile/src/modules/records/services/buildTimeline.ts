import { formatMonth, type IsoDate } from '@tickover/contracts/common';
import {
  parseSearchTerms,
  type RecordCategory,
  type RecordFilter,
  type VehicleRecord,
  type WorkItem,
} from '@tickover/contracts/records';
import type { MotTest } from '@tickover/contracts/vehicles';

export type TimelineEntry = VehicleRecord | MotTest;

/** `isFirst` and `isLast` place an entry within its month, whose entries are drawn as one card. */
export type TimelineItem =
  | { type: 'month'; key: string; title: string }
  | { type: 'entry'; key: string; entry: TimelineEntry; isFirst: boolean; isLast: boolean };

interface TimelineSource {
  records: VehicleRecord[];
  motTests: MotTest[];
  filter: RecordFilter;
  /** Set while older pages remain. Older MOT tests wait for them, so that no row is inserted above the end. */
  oldestLoadedDate?: IsoDate;
}

export function isMotTest(entry: TimelineEntry): entry is MotTest {
  return 'result' in entry;
}

function getSearchableFields(entry: TimelineEntry): {
  category: RecordCategory;
  workItems: WorkItem[];
  text: string;
} {
  if (!isMotTest(entry)) return { ...entry, text: `${entry.garage} ${entry.notes}` };
  return { category: 'mot', workItems: [], text: entry.defects.map((defect) => defect.text).join(' ') };
}

/** Matches a record exactly when the server's search does. */
function filterEntries(entries: TimelineEntry[], filter: RecordFilter): TimelineEntry[] {
  const terms = parseSearchTerms(filter.search ?? '');

  return entries.filter((entry) => {
    const { category, workItems, text } = getSearchableFields(entry);
    if (filter.category !== undefined && category !== filter.category) return false;
    return terms.every(
      (term) =>
        text.toLowerCase().includes(term.text) ||
        term.categories.includes(category) ||
        workItems.some((workItem) => term.workItems.includes(workItem)),
    );
  });
}

function getMonth(entry: TimelineEntry | undefined): string | undefined {
  return entry?.date.slice(0, 7);
}

/** Merges records and MOT tests, newest first, under a heading for each month. */
export function buildTimeline({
  records,
  motTests,
  filter,
  oldestLoadedDate = '',
}: TimelineSource): TimelineItem[] {
  const reachedMotTests = motTests.filter(({ date }) => date > oldestLoadedDate);
  const entries = filterEntries([...records, ...reachedMotTests], filter).sort(
    (first, second) => Date.parse(second.date) - Date.parse(first.date),
  );

  return entries.flatMap((entry, index): TimelineItem[] => {
    const isFirst = getMonth(entry) !== getMonth(entries[index - 1]);
    const isLast = getMonth(entry) !== getMonth(entries[index + 1]);
    const item: TimelineItem = { type: 'entry', key: entry.id, entry, isFirst, isLast };
    if (!isFirst) return [item];

    const title = formatMonth(entry.date);
    return [{ type: 'month', key: title, title }, item];
  });
}
