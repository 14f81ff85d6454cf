import { CATEGORY_LABELS, WORK_ITEM_LABELS, WORK_ITEMS } from '../records';

/** A record in the `service` category completes `service`; a record that lists a work item completes that item. */
export const SCHEDULE_TASKS = ['service', ...WORK_ITEMS] as const;
export type ScheduleTask = (typeof SCHEDULE_TASKS)[number];

export const SCHEDULE_TASK_LABELS: Record<ScheduleTask, string> = {
  service: CATEGORY_LABELS.service,
  ...WORK_ITEM_LABELS,
};
