import { CATEGORY_LABELS, RECORD_CATEGORIES, type RecordCategory } from './categories';
import { WORK_ITEM_LABELS, WORK_ITEMS, type WorkItem } from './workItems';

/** One lower-case word of a search, with the categories and work items whose labels contain it. */
export interface SearchTerm {
  text: string;
  categories: RecordCategory[];
  workItems: WorkItem[];
}

/** A record matches a search when it matches every term. */
export function parseSearchTerms(search: string): SearchTerm[] {
  const words = search.toLowerCase().match(/\S+/g) ?? [];
  return words.map((text) => ({
    text,
    categories: RECORD_CATEGORIES.filter((category) =>
      CATEGORY_LABELS[category].toLowerCase().includes(text),
    ),
    workItems: WORK_ITEMS.filter((workItem) => WORK_ITEM_LABELS[workItem].toLowerCase().includes(text)),
  }));
}
