import { sortByUrgency, type FreezeFrame } from '@tickover/contracts/diagnostics';

import type { MonitorStatus } from './monitorStatus';

const FAULT_CODE_KINDS = ['stored', 'pending', 'permanent'] as const;
export type FaultCodeKind = (typeof FAULT_CODE_KINDS)[number];

export interface FaultReport extends MonitorStatus {
  /** Null for a kind of code that the vehicle does not report. */
  codesByKind: Record<FaultCodeKind, string[] | null>;
  freezeFrame: FreezeFrame | null;
}

/** Returns each code once, most urgent first. */
export function listFaultCodes({ codesByKind }: FaultReport): string[] {
  return sortByUrgency([...new Set(FAULT_CODE_KINDS.flatMap((kind) => codesByKind[kind] ?? []))]);
}

export function listCodeKinds({ codesByKind }: FaultReport, code: string): FaultCodeKind[] {
  return FAULT_CODE_KINDS.filter((kind) => codesByKind[kind]?.includes(code));
}
