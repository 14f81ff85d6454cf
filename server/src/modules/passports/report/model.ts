import type { CheckCode } from '@tickover/contracts/billing';
import type { CheckTone, Verdict } from '@tickover/contracts/checks';
import type { Finding, PassportSummary } from '@tickover/contracts/passports';

export type SectionId = CheckCode | 'mileage' | 'mot' | 'records';

export interface Figure {
  label: string;
  value: string;
  caption?: string;
}

export interface Entry {
  tone: CheckTone;
  /** Defaults to the icon of `tone`. */
  icon?: SectionId;
  title: string;
  value: string;
  detail?: string;
  notes?: Finding[];
}

/** `x` and `y` are percentages of the plot area, from its top left corner. */
export interface Chart {
  summary: string;
  gridlines: { y: number; label: string }[];
  yearLabels: { x: number; label: string }[];
  points: { x: number; y: number; tone: CheckTone }[];
}

export interface BarGroup {
  title: string;
  bars: (Figure & { percent: number })[];
}

/** The template draws the parts that are present, in this order. */
export interface SectionContent {
  verdict?: Verdict;
  figures?: Figure[];
  chart?: Chart;
  entries?: Entry[];
  barGroups?: BarGroup[];
  factGroups?: { title: string; facts: Figure[] }[];
  tagGroups?: { title: string; tags: string[] }[];
  footnote?: string;
}

export interface Section extends SectionContent {
  id: SectionId;
  title: string;
  /** Who supplied the content, or when it was fetched. */
  source: string;
}

/**
 * The allowlist of the public page and the PDF. The templates receive nothing else, and it holds no database
 * row or check result, so a stored field becomes public only when a builder copies it here by name.
 */
export interface Report {
  name: string;
  description: string;
  plate: string;
  /** The only value that the templates do not escape. */
  drawingSvg: string;
  figures: Figure[];
  summary: PassportSummary;
  sections: Section[];
  compiledOn: string;
}
