import { FAULT_CODE_GROUPS } from './catalogue';
import { FAULT_URGENCIES, type FaultUrgency } from './catalogue/faultCodeGroup';

export interface FaultCodeDescription {
  code: string;
  title: string;
  /** The name of the code's number range, which can fit a listed code poorly: P0217 (overheating) is "Fuel and air". */
  system: string;
  isManufacturerSpecific: boolean;
  meaning: string;
  /** `unknown` for a code that is not in the catalogue. */
  urgency: FaultUrgency | 'unknown';
  urgencyLabel: string;
  nextStep: string;
}

const URGENCY_LABELS: Record<FaultCodeDescription['urgency'], string> = {
  stop: 'Stop driving and get help',
  urgent: 'Book a garage this week',
  soon: 'Get it checked this month',
  low: 'Mention it at your next service',
  unknown: 'Ask a garage how urgent it is',
};

/** The first match applies. */
const SYSTEM_PATTERNS: [RegExp, string][] = [
  [/^P[012][012]/, 'Fuel and air'],
  [/^P[012]3/, 'Ignition'],
  [/^P[012]4/, 'Emissions control'],
  [/^P[01]5/, 'Speed, idle or auxiliary control'],
  [/^P[012]6/, 'Engine electronics'],
  [/^P([01][789]|27)/, 'Gearbox'],
  [/^P0[A-E]/, 'Hybrid or electric drive'],
  [/^B/, 'Body'],
  [/^C/, 'Chassis'],
  [/^U/, 'Network'],
];
const DEFAULT_SYSTEM = 'Engine or gearbox';

/** The ranges that SAE J2012 leaves to manufacturers. */
const MANUFACTURER_CODE_PATTERN = /^(P1|P3[0-3]|[BCU][12])/;

const catalogue = new Map(
  FAULT_CODE_GROUPS.flatMap(({ titleByCode, ...advice }) =>
    Object.entries(titleByCode).map(([code, title]) => [code, { title, ...advice }] as const),
  ),
);

function describeUnlistedCode(system: string, isManufacturerSpecific: boolean) {
  return {
    title: `${system} fault`,
    meaning: isManufacturerSpecific
      ? "This is one of the manufacturer's own codes, so its meaning depends on the make of car."
      : "This is a standard code, but a less common one that we don't have an explanation for.",
    urgency: 'unknown' as const,
    nextStep: 'Give the code to a garage that knows this make. Stop driving if a red warning light is on.',
  };
}

/** `code` is five upper-case characters, such as `P0301`. */
export function describeFaultCode(code: string): FaultCodeDescription {
  const system = SYSTEM_PATTERNS.find(([pattern]) => pattern.test(code))?.[1] ?? DEFAULT_SYSTEM;
  const isManufacturerSpecific = MANUFACTURER_CODE_PATTERN.test(code);
  const entry = catalogue.get(code) ?? describeUnlistedCode(system, isManufacturerSpecific);
  return { code, system, isManufacturerSpecific, ...entry, urgencyLabel: URGENCY_LABELS[entry.urgency] };
}

/** Returns the most urgent code first, and codes that are not in the catalogue last. */
export function sortByUrgency(codes: string[]): string[] {
  const urgencies = [...FAULT_URGENCIES, 'unknown'];
  const getRank = (code: string) => urgencies.indexOf(describeFaultCode(code).urgency);
  return [...codes].sort((first, second) => getRank(first) - getRank(second));
}
