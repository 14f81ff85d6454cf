import { formatMiles, formatMonth, type IsoDate } from '@tickover/contracts/common';
import { SCHEDULE_TASK_LABELS, type ScheduleTask, type ServiceDeadline } from '@tickover/contracts/schedule';

import { LINKS } from '../answers/links';
import { formatList, formatRelativeDate, joinWithAnd } from '../answers/wording';
import type { Intent } from '../intent';

function describeDeadline(
  { task, dueDate, dueMileage, isDueByMileage }: ServiceDeadline,
  today: IsoDate,
): string {
  const label = SCHEDULE_TASK_LABELS[task];
  const verb = dueDate < today ? 'was due' : 'due';
  if (isDueByMileage && dueMileage !== null) {
    return `${label}: ${verb} at ${formatMiles(dueMileage)}, around ${formatMonth(dueDate)}`;
  }

  const mileageText = dueMileage === null ? '' : `, or at ${formatMiles(dueMileage)}`;
  return `${label}: ${verb} on ${formatRelativeDate(dueDate, today)}${mileageText}`;
}

export const nextServiceIntent: Intent = {
  name: 'nextService',
  keywords: `
    service, part due, part next, part should, maintenance, schedule, work due, should next, job next,
    time part`,
  examples: [
    'when is the next service',
    'next service',
    'service due',
    'when is my service due',
    'is it due a service',
    'is the service overdue',
    'does it need a service',
    'when does it need servicing',
    'when should i get it serviced',
    'how long until the next service',
    'how many miles until the next service',
    'is a service due soon',
    'what maintenance is coming up',
    'what is the service interval',
    'service schedule',
    'how often should it be serviced',
    'when is the cambelt due',
    'when is the next oil change',
    'when does the timing belt need changing',
    'is the brake fluid due a change',
    'when should i change the oil',
    'what maintenance is due',
    'when should i book the next service',
    'miles left before the service',
    'do i need an oil change soon',
    'when does it need servicing again',
    'when is the service',
    'service',
    'how many miles till service',
    'when do the spark plugs need doing next',
    'does the cambelt need doing yet',
    'next service due',
    'is it time for a service',
    'how long before it needs another service',
    'when is it next due a service',
    'does it need servicing soon',
    'whats due next on the service schedule',
    'whens the brake fluid next due',
    'when should i service it next',
    'when is the oil change due',
    'when do i need to book it in for a service',
    'how far off is the next service',
    'what work is due soon',
    'when will the timing belt need replacing',
    'whens service time',
    'do i need to get a service booked soon',
    'how many miles have i got left before a service',
    'is anything overdue on the maintenance side',
    'am i late for a service',
    'have i missed a service',
    'is the servicing up to date',
    'how close am i to a service',
    'at what mileage is the next service',
    'when should it go in for a service',
    'should i be booking a service',
    'what does it need next',
    'any jobs coming up',
    'what is next on the schedule',
    'is the cambelt overdue',
    'is it time to change the oil',
    'how long until the cambelt needs doing',
    'service date',
    'when is the next service due on the xxx',
    'when is its next xxx service',
    'how many miles to the next oil change',
    'how many miles until it needs servicing',
    'how many more miles before its service',
    'next service date',
    'how long till its due for a service',
    'whens the next cambelt change due',
    'when should i next get the oil changed',
    'how many miles before the next service is due',
    'is it crying out for a service',
    'whens the next one due for a service',
    'how long can i leave the next service',
  ],
  entityNames: ['parts'],
  composeAnswer({ vehicle, today }, { parts }) {
    const tasks: ScheduleTask[] | undefined = parts?.flatMap(({ workItems }) => workItems);
    const deadlines = vehicle.serviceDeadlines.filter(({ task }) => !tasks || tasks.includes(task));
    if (deadlines.length === 0) {
      const subject = parts ? `the ${joinWithAnd(parts.map(({ label }) => label))}` : 'this car';
      return {
        text: `You haven't set a service interval for ${subject}. Add the one in the handbook and I can work out what is due.`,
        fieldsUsed: ['serviceDeadlines'],
        links: [{ target: 'schedule', label: 'Set up the schedule' }],
      };
    }
    return {
      text: formatList(
        'Your service schedule shows:',
        deadlines.map((deadline) => describeDeadline(deadline, today)),
      ),
      fieldsUsed: ['serviceDeadlines'],
      links: [{ target: 'garages', serviceType: 'service', label: 'Book a service' }, LINKS.schedule],
    };
  },
};
