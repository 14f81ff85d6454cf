import type { AskLink } from '@tickover/contracts/ask';
import { formatCount, formatPence } from '@tickover/contracts/common';
import { listFuelCategories, type EconomySummary } from '@tickover/contracts/fuel';
import type { FuelCategory } from '@tickover/contracts/records';

import type { VehicleData } from '../../../services/answerService';
import { combineAnswers } from '../answers/combineAnswers';
import { joinSentences } from '../answers/wording';
import type { Answer, Intent } from '../intent';
import type { Period } from '../language/period';

const UNITS: Record<FuelCategory, { economy: string; entry: string }> = {
  fuel: { economy: 'mpg', entry: 'fill-up' },
  charging: { economy: 'miles per kWh', entry: 'charge' },
};

function describeEconomy(
  summary: EconomySummary,
  category: FuelCategory,
  period: Period | undefined,
): string {
  const { average, best, worst, entryCount, costPerMilePence } = summary;
  const { economy, entry } = UNITS[category];
  if (average === null) {
    return `To work out ${joinSentences(economy, period?.label)}, I need two full ${entry}s in a row, each with its mileage.`;
  }
  return joinSentences(
    `It averaged ${average} ${economy} over your last ${joinSentences(formatCount(entryCount, entry), period?.label)}.`,
    best !== worst && `The best was ${best} and the worst ${worst}.`,
    costPerMilePence !== null && `That costs about ${formatPence(costPerMilePence)} a mile.`,
  );
}

async function answerForCategory(
  data: VehicleData,
  category: FuelCategory,
  period: Period | undefined,
): Promise<Answer> {
  const summary = await data.loadRecentEconomy(category, period ?? {});
  const link: AskLink =
    summary.average === null
      ? { target: 'newFuelEntry', label: `Log a ${UNITS[category].entry}` }
      : { target: 'fuelEconomy', label: 'See economy' };
  return { text: describeEconomy(summary, category, period), fieldsUsed: ['fuelEntries'], links: [link] };
}

export const fuelEconomyIntent: Intent = {
  name: 'fuelEconomy',
  keywords: `
    mpg, fuel use, fuel ok, fuel drink, fuel burn, fuel heavy, fuel bad, fuel per mile, tank mileage,
    fuel doing, gallon, fuel get through, how far tank, fuel cheap, fuel much`,
  examples: [
    'what mpg am i getting',
    'mpg',
    'fuel economy',
    'what is my average mpg',
    'how many miles per gallon does it do',
    'how economical is it',
    'is it good on fuel',
    'how thirsty is it',
    'how much fuel does it use',
    'what is the fuel consumption',
    'what was my mpg on the last tank',
    'is my mpg getting worse',
    'what is my best mpg',
    'what is my real world mpg',
    'how many miles per kwh am i getting',
    'is it heavy on petrol',
    'how much diesel does it drink',
    'what does fuel cost per mile',
    'how many miles do i get from a tank',
    'mpg last month',
    'how is it doing on fuel',
    'how much fuel am i burning',
    'has my economy improved this year',
    'mpg since the last fill up',
    'whats it doing to the gallon',
    'average mpg pls',
    'is it a gas guzzler',
    'is it using a lot of petrol',
    'whats my average economy over the last few fill ups',
    'how good is it on diesel',
    'is my fuel economy getting better',
    'am i getting decent mpg',
    'how much petrol does it get through',
    'mpg recently',
    'what kind of mpg am i seeing',
    'is it drinking more fuel than usual',
    'whats my real mpg based on my fill ups',
    'economy figures',
    'how many miles do i get per litre',
    'is it bad on petrol',
    'is it using more diesel than before',
    'how far does a tank get me',
    'how far does it go on a gallon',
    'is it cheap on fuel',
    'litres per 100km',
    'how efficient is it on electric',
    'what was my worst mpg',
    'why has my mpg dropped',
    'does it go through much petrol',
    'what mpg is my xxx getting',
    'what mpg am i xxx',
    'is my mpg xxx',
    'hows the fuel economy been lately',
    'am i getting good miles to the gallon',
    'whats the mpg looking like',
    'mpg on the last few tanks',
    'how economical has it been',
    'what sort of mpg does it xxx',
    'am i getting more than 40 mpg',
    'whats my miles per gallon working out at',
    'is it drinking fuel',
    'how many mpg did i get last month',
  ],
  entityNames: ['period'],
  async composeAnswer(data, { period }) {
    const categories = listFuelCategories(data.vehicle);
    return combineAnswers(
      await Promise.all(categories.map((category) => answerForCategory(data, category, period))),
    );
  },
};
