const STEP_MULTIPLIERS = [1, 2, 5, 10];
const MAX_SECTION_COUNT = 3;

export interface ChartAxis {
  minimum: number;
  step: number;
  sectionCount: number;
}

/** Returns a value axis with round gridlines that contains all `values`. */
export function getChartAxis(values: number[]): ChartAxis {
  const lowestValue = Math.min(...values);
  const highestValue = Math.max(...values);
  const exactStep = (highestValue - lowestValue || 1) / MAX_SECTION_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const multiplier = STEP_MULTIPLIERS.find((candidate) => candidate * magnitude >= exactStep) ?? 10;

  const step = multiplier * magnitude;
  const minimum = Math.floor(lowestValue / step) * step;
  return { minimum, step, sectionCount: Math.max(1, Math.ceil((highestValue - minimum) / step)) };
}
