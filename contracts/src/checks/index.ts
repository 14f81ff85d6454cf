export * from './historyFindings';
export * from './purchases';
export * from './results';
export * from './runningCosts';
export * from './schemas';
export * from './specGroups';
export * from './verdicts';
