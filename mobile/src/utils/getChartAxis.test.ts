import { getChartAxis } from './getChartAxis';

it.each([
  [[0, 48_112], { minimum: 0, step: 20_000, sectionCount: 3 }],
  [[41, 52], { minimum: 40, step: 5, sectionCount: 3 }],
  [[7, 7], { minimum: 7, step: 0.5, sectionCount: 1 }],
])('returns round gridlines that contain %j', (values, expectedAxis) => {
  expect(getChartAxis(values)).toEqual(expectedAxis);
});
