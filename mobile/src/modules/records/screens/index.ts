import { RecordDetailScreen } from './RecordDetailScreen';
import { RecordFormScreen } from './RecordFormScreen';
import { RecordTransferScreen } from './RecordTransferScreen';

export const recordScreens = {
  RecordDetail: RecordDetailScreen,
  RecordForm: RecordFormScreen,
  RecordTransfer: RecordTransferScreen,
};
