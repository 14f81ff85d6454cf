import { formatDate, formatPence, formatPounds, sumBy } from '@tickover/contracts/common';
import { CATEGORY_LABELS, type RecordCategory, type WorkItem } from '@tickover/contracts/records';

import type { VehicleData } from '../../../services/answerService';
import { combineAnswers } from '../answers/combineAnswers';
import { answerForWorkItems, buildMissingRecordAnswer, buildRecordLink } from '../answers/records';
import { formatList, joinParagraphs, joinSentences, joinWithAnd } from '../answers/wording';
import type { Answer, Intent } from '../intent';
import type { Entities } from '../language/entities';
import { PARTS } from '../language/parts';
import { isInPeriod, type Period } from '../language/period';

const AVERAGE_TERMS = ['average', 'monthly', 'annual', 'mileage'];
const CATEGORY_NOUNS: Record<RecordCategory, string> = {
  fuel: 'fuel',
  charging: 'charging',
  service: 'servicing',
  repair: 'repairs',
  tyres: 'tyres',
  mot: 'MOTs',
  insurance: 'insurance',
  tax: 'tax',
  other: 'other things',
};

/** A record has one cost for all of its work, so a part has no total of its own. */
async function answerWithLastBill(
  data: VehicleData,
  condition: { category?: RecordCategory; workItem?: WorkItem },
  period?: Period,
): Promise<Answer> {
  const record = await data.findNewestRecord({ ...condition, maxDate: period?.to });
  if (!record || !isInPeriod(record.date, period)) {
    return buildMissingRecordAnswer(`${joinSentences('not in your records', period?.label)}.`);
  }

  const cost =
    record.costGbpPence === null
      ? 'has no cost recorded'
      : `came to ${formatPounds(record.costGbpPence)} in all`;
  return {
    text: `${joinSentences('the last bill', period?.label)}, on ${formatDate(record.date)}, ${cost}.`,
    fieldsUsed: ['records'],
    links: [buildRecordLink(record)],
  };
}

async function answerWithTotal(data: VehicleData, { period, categories, terms }: Entities): Promise<Answer> {
  const allCosts = await data.sumCostsByCategory(period ?? {});
  const costs = allCosts.filter(({ category }) => !categories || categories.includes(category));
  const subject = categories
    ? joinWithAnd(categories.map((category) => CATEGORY_NOUNS[category]))
    : 'this car';
  if (costs.length === 0) {
    return buildMissingRecordAnswer(
      `Your records show no spending on ${joinSentences(subject, period?.label)}.`,
    );
  }

  const totalGbpPence = sumBy(costs, (cost) => cost.totalGbpPence);
  const breakdown = costs.map(
    (cost) => `${CATEGORY_LABELS[cost.category]}: ${formatPounds(cost.totalGbpPence)}`,
  );
  const isAboutAverage = terms.some((term) => AVERAGE_TERMS.includes(term));
  return {
    text: joinParagraphs(
      isAboutAverage && (await describeAverage(data, totalGbpPence, period)),
      formatList(
        `Your records show ${formatPounds(totalGbpPence)} spent on ${subject} ${period?.label ?? 'in total'}.`,
        costs.length > 1 ? breakdown : [],
      ),
    ),
    fieldsUsed: ['records'],
    links: [{ target: 'costs', label: 'See costs' }],
  };
}

async function describeAverage(
  data: VehicleData,
  amountGbpPence: number,
  period: Period | undefined,
): Promise<string> {
  const { monthlyAverageGbpPence, costPerMilePence, totalGbpPence } = await data.loadCostSummary(
    period ?? {},
  );
  if (!monthlyAverageGbpPence) return 'There is not enough to give an average yet.';

  const share = amountGbpPence / totalGbpPence;
  const perMileText =
    costPerMilePence === null ? '' : `, or about ${formatPence(costPerMilePence * share)} a mile`;
  return `The average is ${formatPounds(monthlyAverageGbpPence * share)} a month${perMileText}.`;
}

export const spendingIntent: Intent = {
  name: 'spending',
  keywords: `
    spend, cost, pay, bill, how much was, money, how much year, how much month, how much total,
    total fuel, total service, total fix, receipt, expensive was, was come, was charge me,
    running cost was, running cost total`,
  examples: [
    'how much have i spent',
    'what have i spent this year',
    'spending',
    'total spend',
    'how much did i spend on fuel last month',
    'how much have i spent on repairs',
    'what did i spend in 2025',
    'how much has it cost me so far',
    'what has this car cost me this year',
    'what did the last service cost',
    'how much was my last mot',
    'how much did i pay for the tyres',
    'what did i pay for insurance',
    'fuel costs this month',
    'how much do i spend a month',
    'what is my average monthly spend',
    'what is my biggest expense',
    'where does my money go',
    'total repair bills',
    'breakdown of my costs',
    'how much have i spent on servicing',
    'how much money has gone on it since january',
    'what did the brakes cost',
    'servicing costs last year',
    'how much have i paid in tax',
    'what was my fuel bill in march',
    'how much did charging cost me last month',
    'total costs',
    'how much was my last fill up',
    'what have i spent on maintenance in the last 6 months',
    'how much is it costing me',
    'what am i spending on petrol',
    'how much were the new tyres',
    'how much did the tax cost me',
    'what have i paid in road tax this year',
    'how much was my insurance',
    'how much do i pay for insurance',
    'how much have mots cost me',
    'what is my cost per mile',
    'whatve i spent on petrol since march',
    'total outlay 2026',
    'how much did the clutch set me back',
    'how much has gone on repairs and tyres',
    'what did i pay for the last service',
    'car costs last month',
    'how much have i spent on the car this year',
    'what have repairs cost me',
    'how much did i spend on it in total',
    'whats it cost me since i bought it',
    'how much am i spending on fuel each month',
    'total spent on servicing',
    'what did i spend last month',
    'how much have i spent on tyres in the last two years',
    'what have i paid out on fuel this year',
    'how much money have i put into this car',
    'how much have repairs cost me in total',
    'spend last 3 months',
    'how much have i paid for servicing',
    'whats the car cost me so far',
    'how much did i blow on petrol last year',
    'what were my costs in 2025',
    'whats the damage on fuel this month',
    'add up my garage bills',
    'how much have i shelled out on tyres',
    'total cost of repairs since 2024',
    'what do i spend on diesel a month',
    'whats the most expensive thing ive paid for',
    'spending summary',
    'what have i spent keeping it on the road',
    'what did fuel come to last month',
    'running total of what ive spent',
    'how much on insurance last year',
    'what have mots cost me over the years',
    'whats my fuel bill been like this year',
    'how much has it had out of me',
    'what did the repairs come to',
    'how much on fuel this month',
    'how much on tyres in total',
    'what is the total for servicing',
    'what do my receipts add up to',
    'how expensive has it been this year',
    'what was my dearest month',
    'how much was the cambelt',
    'what did the garage charge me',
    'what has maintenance cost',
    'how much have i put in the tank this month in pounds',
    'have i spent more than last year',
    'fuel total for 2025',
    'what did it cost me to run last year',
    'what has it cost to run so far',
    'how much did i spend at the pumps',
    'how much have i spent on this xxx car',
    'how much has this xxx cost me',
    'how much money has it xxx this year',
    'how much have i xxx on fuel this year',
    'how much did i spend on repairs in the xxx',
    'how much have i spent on fuel this year',
    'total spending last year',
    'what have i forked out for servicing',
    'how much did the last lot of tyres cost',
    'whats my total fuel spend',
    'how much did i drop on repairs in 2025',
    'what was my spend in the summer',
    'how much have the garage had off me',
    'what did the mot cost me last year',
    'what have i spent on the car',
    'total repair costs this year',
    'how much have tyres cost me',
    'what did i spend on servicing in 2025',
    'go on then how much have i spent on it this year',
    'tally up my fuel costs for last month',
    'whats my total outlay on this car',
    'how much did i hand over for repairs last year',
    'how much did repairs cost in 2023',
    'what did fuel cost in 2025',
    'how much have i spent on it altogether',
    'fuel spending this year',
    'what did i spend on repairs last year',
    'how much has the car cost me this month',
    'what have i spent on tyres',
    'how much did servicing cost in 2024',
    'how much have i splashed on fuel',
    'total on repairs',
    'how much have i spent keeping this thing going',
    'costs so far this year',
    'how much have i spent on it this month',
    'whats my total fuel spend for last year',
    'how much cash have i sunk into it',
    'what did i spend on tyres',
    'what was my outlay last year',
    'how much did i pay for my mot',
  ],
  entityNames: ['period', 'categories', 'parts'],
  async composeAnswer(data, entities) {
    const { period, parts = [], categories = [], terms } = entities;
    // The breakdown answers "excluding fuel", which would otherwise get the figure for fuel alone.
    if (terms.includes('except')) return answerWithTotal(data, { period, terms });

    const isAboutLastBill = !period && categories.length > 0 && terms.includes('last');
    // Tyres are a category too, which does have a total.
    const workItems = parts.filter((part) => part !== PARTS.tyre).flatMap((part) => part.workItems);

    const answers = await answerForWorkItems(workItems, (workItem) =>
      answerWithLastBill(data, { workItem }, period),
    );
    if (isAboutLastBill) {
      for (const category of categories) {
        const answer = await answerWithLastBill(data, { category });
        answers.push({ ...answer, text: `${CATEGORY_LABELS[category]}: ${answer.text}` });
      }
    } else if (categories.length > 0 || workItems.length === 0) {
      answers.push(await answerWithTotal(data, entities));
    }
    return combineAnswers(answers);
  },
};
