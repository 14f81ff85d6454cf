/** Most urgent first. */
export const FAULT_URGENCIES = ['stop', 'urgent', 'soon', 'low'] as const;
export type FaultUrgency = (typeof FAULT_URGENCIES)[number];

/** Generic (SAE J2012) codes that call for the same explanation and advice. */
export interface FaultCodeGroup {
  titleByCode: Record<string, string>;
  meaning: string;
  urgency: FaultUrgency;
  nextStep: string;
}
