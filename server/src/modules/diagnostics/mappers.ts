import type { ObdSession, ObdSessionSummary } from '@tickover/contracts/diagnostics';

import type { ObdSessionRow, ObdSessionSummaryRow } from './tables';

export function toObdSessionSummary(row: ObdSessionSummaryRow): ObdSessionSummary {
  return {
    id: row.id,
    vehicleId: row.vehicleId,
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt.toISOString(),
    hasReadFaultCodes: row.hasReadFaultCodes,
    faultCodes: row.faultCodes,
    clearedFaultCodes: row.clearedFaultCodes,
    freezeFrame: row.freezeFrame,
    statistics: row.statistics,
  };
}

export function toObdSession(row: ObdSessionRow): ObdSession {
  return { ...toObdSessionSummary(row), readings: row.readings };
}
