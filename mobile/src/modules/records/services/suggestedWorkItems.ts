import type { ExpenseCategory, WorkItem } from '@tickover/contracts/records';

/** The work items that the record form offers before its "More" chip is pressed. */
export const SUGGESTED_WORK_ITEMS: Record<ExpenseCategory, WorkItem[]> = {
  service: ['oilAndFilter', 'airFilter', 'cabinFilter', 'sparkPlugs', 'brakeFluid'],
  repair: ['brakePads', 'brakeDiscs', 'battery', 'wipers', 'suspension'],
  tyres: ['frontTyres', 'rearTyres', 'punctureRepair', 'wheelAlignment', 'tyreRotation'],
  mot: ['bulbs', 'wipers'],
  insurance: [],
  tax: [],
  other: [],
};
