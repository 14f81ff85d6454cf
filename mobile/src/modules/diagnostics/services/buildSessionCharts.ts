import { GAUGE_PIDS, type ObdSession } from '@tickover/contracts/diagnostics';

import { GAUGE_NAMES, type GaugeName } from './gauges';
import { reducePoints } from './reducePoints';

const MAX_POINT_COUNT = 90;

export interface SessionChart {
  name: GaugeName;
  /** Each `value` is in the PID's standard unit. The session's lowest and highest are included. */
  points: { elapsedSeconds: number; value: number }[];
}

/** Returns a chart for each gauge that has readings. */
export function buildSessionCharts({
  startedAt,
  readings,
}: Pick<ObdSession, 'startedAt' | 'readings'>): SessionChart[] {
  const startTimeMs = Date.parse(startedAt);
  const charts = GAUGE_NAMES.map((name) => {
    const points = readings
      .filter(({ pid }) => pid === GAUGE_PIDS[name])
      .map(({ t, value }) => ({ elapsedSeconds: (Date.parse(t) - startTimeMs) / 1_000, value }));
    return { name, points: reducePoints(points, MAX_POINT_COUNT) };
  });
  return charts.filter(({ points }) => points.length > 0);
}
