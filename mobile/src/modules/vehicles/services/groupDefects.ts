import {
  DEFECT_SEVERITIES,
  stripManualReference,
  type DefectSeverity,
  type MotDefect,
} from '@tickover/contracts/vehicles';

import type { Tone } from '../../../constants/theme';

const SEVERITY_TONES: Record<DefectSeverity, Tone> = {
  dangerous: 'error',
  major: 'error',
  minor: 'warning',
  advisory: 'warning',
  other: 'neutral',
};

/** Returns one group for each severity that occurs in `defects`, most severe first. */
export function groupDefects(defects: MotDefect[]) {
  return DEFECT_SEVERITIES.map((severity) => ({
    severity,
    tone: SEVERITY_TONES[severity],
    texts: defects
      .filter((defect) => defect.severity === severity)
      .map(({ text }) => stripManualReference(text)),
  })).filter((group) => group.texts.length > 0);
}
