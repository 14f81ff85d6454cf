import { formatDate } from '../common';
import { buildFact, NOT_RECORDED, type CheckFact, type CheckTone } from './facts';
import type { CheckResult, WriteOffCategory } from './results';

type HistoryResult = CheckResult<'history'>;
type FinanceAgreement = NonNullable<HistoryResult['financeAgreements']>[number];

export interface HistoryFinding {
  topic: keyof HistoryResult;
  label: string;
  status: 'clear' | 'found' | 'notRecorded';
  tone: CheckTone;
  /** A few words: `Category S`, `Not stolen`, `Not recorded`. */
  summary: string;
  explanation: string;
  /** Safe to publish: it omits finance agreement numbers. */
  facts: CheckFact[];
}

/** In descending order of severity. */
const WRITE_OFF_EXPLANATIONS = new Map<WriteOffCategory, string>([
  ['A', 'Category A means scrap only. The whole car must be crushed, and it must never be driven again.'],
  [
    'B',
    'Category B means the body shell must be destroyed. Parts can be reused, but the car must never be driven again.',
  ],
  [
    'S',
    'Category S means structural damage that can be repaired. The car can be driven once it is roadworthy. Tell your insurer, and expect a lower value.',
  ],
  [
    'C',
    'Category C, used until October 2017, means repairs would have cost more than the car was worth. It can be driven once it is roadworthy.',
  ],
  [
    'N',
    'Category N means damage that is not structural, such as panels, electrics or steering. The car can be driven once it is roadworthy. Tell your insurer.',
  ],
  [
    'D',
    'Category D, used until October 2017, means repairs cost less than the car was worth, but other costs made them uneconomic. It can be driven once it is roadworthy.',
  ],
]);

const TOPICS = {
  writeOffs: {
    label: 'Write-off',
    clear: { summary: 'Not written off', explanation: 'No insurer has reported this car as a total loss.' },
    found: {
      tone: 'error',
      summary: 'Written off',
      explanation: 'An insurer reported this car as a total loss.',
    },
  },
  thefts: {
    label: 'Theft',
    clear: { summary: 'Not stolen', explanation: 'The police do not list this car as stolen.' },
    found: {
      tone: 'error',
      summary: 'Reported stolen',
      explanation:
        'The police list this car as stolen and can seize it. Call 101 before it is driven, bought or sold.',
    },
  },
  financeAgreements: {
    label: 'Finance',
    clear: { summary: 'No finance', explanation: 'No lender has registered an agreement against this car.' },
    found: {
      tone: 'warning',
      summary: 'Outstanding',
      explanation:
        'The lender may own the car until the agreement is paid off. Get a settlement letter before it is sold.',
    },
  },
  imports: {
    label: 'Import',
    clear: { summary: 'Not imported', explanation: 'This car was first sold in the UK.' },
    found: {
      tone: 'warning',
      summary: 'Imported',
      explanation: 'UK registers do not cover its time abroad, and it may cost more to insure.',
    },
  },
} as const;

const NOT_RECORDED_EXPLANATION = 'The register gave no answer for this car. That does not mean it is clear.';

/** `facts` is undefined when the register gave no answer, and empty when it found nothing. */
function buildFinding(topic: keyof HistoryResult, facts: CheckFact[] | undefined): HistoryFinding {
  const { label, clear, found } = TOPICS[topic];
  if (!facts) {
    return {
      topic,
      label,
      status: 'notRecorded',
      tone: 'neutral',
      summary: NOT_RECORDED,
      explanation: NOT_RECORDED_EXPLANATION,
      facts: [],
    };
  }
  if (facts.length === 0) return { topic, label, status: 'clear', tone: 'success', ...clear, facts };
  return { topic, label, status: 'found', ...found, facts };
}

function buildWriteOffFinding(writeOffs: HistoryResult['writeOffs']): HistoryFinding {
  const finding = buildFinding(
    'writeOffs',
    writeOffs?.flatMap(({ date, damage }) => [
      buildFact('Date of loss', date, formatDate),
      { label: 'Damage', value: damage },
    ]),
  );
  for (const [category, explanation] of WRITE_OFF_EXPLANATIONS) {
    if (writeOffs?.some((writeOff) => writeOff.category === category)) {
      return { ...finding, summary: `Category ${category}`, explanation };
    }
  }
  return finding;
}

/** Omits the agreement number. */
export function listFinanceFacts({ type, lender, date }: FinanceAgreement): CheckFact[] {
  return [
    { label: 'Agreement', value: type },
    { label: 'Lender', value: lender },
    buildFact('Started', date, formatDate),
  ];
}

/** Always the same four findings: write-off, theft, finance and import. */
export function listHistoryFindings({
  writeOffs,
  thefts,
  financeAgreements,
  imports,
}: HistoryResult): HistoryFinding[] {
  const theftFacts = thefts?.flatMap(({ date, policeForce }) => [
    buildFact('Reported', date, formatDate),
    { label: 'Police force', value: policeForce },
  ]);
  const importFacts = imports?.flatMap(({ date, country }) => [
    buildFact('Arrived in the UK', date, formatDate),
    { label: 'From', value: country },
  ]);

  return [
    buildWriteOffFinding(writeOffs),
    buildFinding('thefts', theftFacts),
    buildFinding('financeAgreements', financeAgreements?.flatMap(listFinanceFacts)),
    buildFinding('imports', importFacts),
  ];
}
