import { describe, expect, it } from 'vitest';

import { CHECK_CODES } from '../billing';
import { listHistoryFindings } from './historyFindings';
import { checkDataSchema } from './results';
import { getCheckVerdict } from './verdicts';

const CLEAR_HISTORY = { writeOffs: [], thefts: [], financeAgreements: [], imports: [] };
const COSTS = { depreciation: 100_000, energy: 90_000, insurance: 50_000, maintenance: 40_000, tax: 20_000 };

function getVerdict(code, result) {
  return getCheckVerdict(checkDataSchema.parse({ code, result }));
}

function getFindings(result) {
  return listHistoryFindings(checkDataSchema.parse({ code: 'history', result }).result);
}

it.each(CHECK_CODES)('reads "Not recorded" for an empty %s result', (code) => {
  expect(getVerdict(code, {})).toMatchObject({ tone: 'neutral', headline: 'Not recorded' });
});

describe('history', () => {
  it.each([
    [{}, 'success', 'All clear'],
    [{ thefts: null }, 'neutral', 'History incomplete'],
    [{ financeAgreements: [{}] }, 'warning', '1 warning found'],
    [{ writeOffs: [{}], imports: [{}] }, 'error', '2 warnings found'],
  ])('judges %j as %s', (changes, tone, headline) => {
    expect(getVerdict('history', { ...CLEAR_HISTORY, ...changes })).toMatchObject({ tone, headline });
  });

  it('names the gaps beside a warning', () => {
    expect(getVerdict('history', { imports: [{}] }).detail).toBe(
      'The registers hold a record of import. They gave no answer for write-off, theft and finance.',
    );
  });

  it('leads with the most severe write-off category', () => {
    const [writeOff] = getFindings({ writeOffs: [{ category: 'N' }, { category: 'B' }] });

    expect(writeOff.summary).toBe('Category B');
  });

  it('omits the agreement number from the findings', () => {
    const findings = getFindings({ financeAgreements: [{ agreementNumber: 'PRIVATE' }] });

    expect(JSON.stringify(findings)).not.toContain('PRIVATE');
  });
});

it.each([
  [[], 'success', 'No recalls found'],
  [[true], 'success', 'All recalls fixed'],
  [[true, false], 'error', '1 recall outstanding'],
])('judges recalls with isFixed=%j as %s', (fixedFlags, tone, headline) => {
  const recalls = fixedFlags.map((isFixed) => ({ title: 'Brakes', isFixed }));

  expect(getVerdict('recall', { recalls })).toMatchObject({ tone, headline });
});

it('finds the latest service in any order', () => {
  const services = [{ date: '2024-03-01' }, { date: '2026-03-05', mileage: 41_200 }, { date: '2025-03-01' }];

  expect(getVerdict('service', { services }).detail).toBe('The latest was on 5 Mar 2026, at 41,200 miles.');
});

it('names the trade price when no private price is recorded', () => {
  expect(getVerdict('valuation', { tradeGbpPence: 615_000 })).toMatchObject({
    headline: 'Worth about £6,150',
    detail: 'That is its estimated price as a trade-in.',
  });
});

it.each([
  [COSTS, 'About £3,000 a year'],
  [{ ...COSTS, insurance: null }, 'At least £2,750 a year'],
])('averages a forecast whose second year is %j', (costsGbpPence, headline) => {
  const years = [
    { year: 2027, costsGbpPence: COSTS },
    { year: 2028, costsGbpPence },
  ];

  expect(getVerdict('runningCost', { years }).headline).toBe(headline);
});

it.each([
  [80, 'info'],
  [79, 'warning'],
])('judges a battery health of %i as %s', (batteryHealthPercent, tone) => {
  const result = { batteryHealthPercent, winterRangeMiles: { mixed: 190 }, summerRangeMiles: { mixed: 250 } };

  expect(getVerdict('evRange', result)).toMatchObject({ tone, headline: '190 to 250 miles' });
});
