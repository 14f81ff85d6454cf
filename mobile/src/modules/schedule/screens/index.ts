import { ScheduleItemFormScreen } from './ScheduleItemFormScreen';
import { ScheduleScreen } from './ScheduleScreen';

export const scheduleScreens = { Schedule: ScheduleScreen, ScheduleItemForm: ScheduleItemFormScreen };
