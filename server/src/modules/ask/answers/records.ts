import type { AskLink } from '@tickover/contracts/ask';
import { formatDate, formatMiles, formatPounds } from '@tickover/contracts/common';
import { WORK_ITEM_LABELS, type VehicleRecord, type WorkItem } from '@tickover/contracts/records';
import type { ScheduleTask } from '@tickover/contracts/schedule';

import type { VehicleData } from '../../../services/answerService';
import type { Answer } from '../intent';
import { LINKS } from './links';
import { formatRelativeDate, joinSentences } from './wording';

export function buildRecordLink({ id, date }: VehicleRecord): AskLink {
  return { target: 'record', recordId: id, label: `See the ${formatDate(date)} record` };
}

export function buildMissingRecordAnswer(text: string): Answer {
  return { text, fieldsUsed: ['records'], links: [LINKS.newRecord] };
}

function formatMileageClause(mileage: number | null): string {
  return mileage === null ? '' : `, at ${formatMiles(mileage)}`;
}

/**
 * When `task` was last done, by its newest record or the date entered in the schedule, whichever is later.
 * The text starts with that date, for the caller to introduce.
 */
export async function findLastCompletion(data: VehicleData, task: ScheduleTask): Promise<Answer | undefined> {
  const record = await data.findNewestRecord(task === 'service' ? { category: task } : { workItem: task });
  const item = (await data.listScheduleBaselines()).find((baseline) => baseline.task === task);

  if (item?.baselineDate && (!record || record.date < item.baselineDate)) {
    return {
      text: `${formatRelativeDate(item.baselineDate, data.today)}${formatMileageClause(item.baselineMileage)}.`,
      fieldsUsed: ['serviceDeadlines'],
      links: [LINKS.schedule],
    };
  }
  if (!record) return undefined;

  const text = joinSentences(
    `${formatRelativeDate(record.date, data.today)}${formatMileageClause(record.mileage)}.`,
    record.garage && `${record.garage} did the work.`,
    record.costGbpPence !== null && `The whole bill was ${formatPounds(record.costGbpPence)}.`,
  );
  return { text, fieldsUsed: ['records'], links: [buildRecordLink(record)] };
}

/** One labelled paragraph for each distinct answer, so that the parts of one record are reported together. */
export async function answerForWorkItems(
  workItems: WorkItem[],
  composeAnswer: (workItem: WorkItem) => Promise<Answer>,
): Promise<Answer[]> {
  const answers = await Promise.all(
    [...new Set(workItems)].map(async (workItem) => ({
      ...(await composeAnswer(workItem)),
      label: WORK_ITEM_LABELS[workItem],
    })),
  );
  return answers.map(({ text, fieldsUsed, links }) => {
    const labels = answers
      .filter((answer) => answer.text === text)
      .map(({ label }, index) => (index === 0 ? label : label.toLowerCase()));
    return { text: `${labels.join(', ')}: ${text}`, fieldsUsed, links };
  });
}
