import { getRecentPeriod, listCostBuckets } from './costPeriods';

const MONTHS = [
  { month: '2024-05-01', totalGbpPence: 100 },
  { month: '2026-02-01', totalGbpPence: 200 },
  { month: '2026-12-01', totalGbpPence: 300 },
];

it('starts the recent period on the first day of the eleventh month before today', () => {
  expect(getRecentPeriod('2027-01-08').period).toEqual({ from: '2026-02-01', to: '2027-01-08' });
});

it('heads the recent period with its first month', () => {
  expect(getRecentPeriod('2027-01-08').heading).toBe('Spent since February 2026');
});

it.each([
  ['each month of a period', { from: '2026-02-01' }, [200, 0, 0, 0, 0, 0, 0, 0, 0, 0, 300, 0]],
  ['each year of all time', {}, [100, 0, 500]],
])('totals %s, with zero for a gap', (_name, period, expectedTotals) => {
  expect(listCostBuckets(MONTHS, period).map((bucket) => bucket.totalGbpPence)).toEqual(expectedTotals);
});
