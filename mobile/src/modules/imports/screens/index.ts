import { ImportProblemsScreen } from './ImportProblemsScreen';
import { ImportRecordsScreen } from './ImportRecordsScreen';

export const importScreens = { ImportRecords: ImportRecordsScreen, ImportProblems: ImportProblemsScreen };
