import { expect, it } from 'vitest';

import { buildMileageChart } from './mileageChart';

it('positions readings by date and mileage, and flags a drop', () => {
  const chart = buildMileageChart([
    { date: '2021-01-01', mileage: 10_000 },
    { date: '2022-01-01', mileage: 30_000 },
    { date: '2023-01-01', mileage: 20_000 },
  ]);

  expect(chart.points).toEqual([
    { x: 0, y: 75, tone: 'info' },
    { x: 50, y: 25, tone: 'info' },
    { x: 100, y: 50, tone: 'error' },
  ]);
});

it('omits year labels that would overlap', () => {
  const readings = Array.from({ length: 13 }, (_, index) => ({
    date: `${2014 + index}-01-01`,
    mileage: index,
  }));

  const labels = buildMileageChart(readings).yearLabels.map(({ label }) => label);

  expect(labels).toEqual(['2014', '2017', '2020', '2023', '2026']);
});

it('returns undefined for a test and its same-day retest', () => {
  const reading = { date: '2026-01-01', mileage: 10_000 };

  expect(buildMileageChart([reading, reading])).toBeUndefined();
});
