import { addMonthsToDate, formatDate, formatMiles, formatMonth } from '@tickover/contracts/common';
import { calculateAnnualMileage, getMotReadings } from '@tickover/contracts/vehicles';

import type { VehicleData } from '../../../services/answerService';
import { LINKS } from '../answers/links';
import { joinSentences } from '../answers/wording';
import type { Answer, Intent } from '../intent';
import type { Period } from '../language/period';

function buildMileageAnswer(text: string): Answer {
  return { text, fieldsUsed: ['mileageReadings'], links: [LINKS.updateMileage] };
}

/** Reports the distance between real readings, whose dates seldom match the period's own. */
async function describeDistance(data: VehicleData, period: Period): Promise<string> {
  const start = await data.findNewestReading(period.from);
  const end = await data.findNewestReading(period.to);
  if (!start || !end || end.mileage <= start.mileage) {
    return `I don't have enough mileage readings to say how far it went ${period.label}.`;
  }
  const distance = formatMiles(end.mileage - start.mileage);
  return `Going by the nearest readings, it covered ${distance} between ${formatDate(start.date)} and ${formatDate(end.date)}.`;
}

export const annualMileageIntent: Intent = {
  name: 'annualMileage',
  keywords: `
    annual mileage, monthly mileage, average mileage, mileage year, mileage month, mileage 2024,
    high mileage, low mileage, drive annual, drive monthly, drive average, drive year, how far annual,
    how much drive, mileage between, how far year, average annual, distance annual, how many annual,
    use annual, mileage insurer, mileage since, drive 2024, mileage springtime, mileage summer,
    mileage autumn, mileage winter`,
  examples: [
    'how many miles do i do a year',
    'annual mileage',
    'what is my average mileage',
    'average yearly mileage',
    'miles per year',
    'how far do i drive each year',
    'how much do i drive a year',
    'how many miles a month do i do',
    'how many miles did i do last year',
    'how many miles did i do last summer',
    'how many miles have i driven this year',
    'how many miles did it do in 2023',
    'what annual mileage should i put on my insurance quote',
    'yearly mileage for the insurance',
    'is it high mileage for its age',
    'am i a low mileage driver',
    'how many miles do i average',
    'how many miles between mots',
    'how far did i drive last year',
    'how much do i drive on average',
    'estimated annual mileage',
    'how many miles does it cover annually',
    'how far does it go in a typical year',
    'how many miles am i putting on it per year',
    'miles in the last 12 months',
    'roughly how many miles a year am i doing',
    'insurance company wants my annual mileage what is it',
    'avg miles per yr',
    'do i do more than 10000 miles a year',
    'whats my yearly mileage',
    'on average how far do i drive per year',
    'how many miles did i cover in 2025',
    'whats my typical annual milage',
    'how many miles do i rack up a year',
    'how many miles do i normally do in a year',
    'filling in an insurance quote and it asks for yearly mileage',
    'average mileage per month',
    'how far do i go in a year',
    'how many miles do i drive per year on average',
    'what do i put for annual mileage',
    'how much do i drive',
    'how many miles am i clocking up each year',
    'whats the average it does per year',
    'do i drive more than average',
    'renewing my insurance and need to know how many miles i do per year',
    'monthly mileage',
    'whats my mileage over a year',
    'how many miles does it tend to do between mots',
    'am i doing a lot of miles each year',
    'how far do i travel annually',
    'how many miles go on it each year',
    'what is my usual yearly distance',
    'what distance do i cover in a year',
    'how many thousand a year do i do',
    'how much do i use the car each year',
    'what mileage should i tell the insurer',
    'am i under 8000 miles a year',
    'is my mileage above average',
    'miles driven last year',
    'how many miles have i done since january',
    'how many miles do i xxx a year',
    'what is my annual mileage for the xxx',
    'how far did i drive in 2024',
    'whats my mileage per year roughly for a quote',
    'how many miles do i put on it each month',
    'how many miles do i typically cover per year',
    'how many miles per year do i drive',
    'how many miles do i get through a year',
    'how many miles would you say i do yearly',
    'the insurance form asks miles per year',
    'do i do many miles a year',
    'average distance per year',
    'how many miles last year',
    'insurers want to know my yearly miles',
    'how many miles do i knock out a year',
    'yearly mileage for my quote',
    'whats a normal years mileage for me',
    'avg mileage',
  ],
  entityNames: ['period'],
  async composeAnswer(data, { period }) {
    if (period) return buildMileageAnswer(await describeDistance(data, period));

    const motAverage = calculateAnnualMileage(getMotReadings(await data.listMotTests()));
    const newest = await data.findNewestReading(data.today);
    const earlier = newest && (await data.findNewestReading(addMonthsToDate(newest.date, -12)));
    const recentAverage = newest && earlier ? calculateAnnualMileage([earlier, newest]) : null;
    const text = joinSentences(
      earlier &&
        recentAverage !== null &&
        `It has done about ${formatMiles(recentAverage)} a year since ${formatMonth(earlier.date)}.`,
      motAverage !== null && `Across its MOTs, the average is ${formatMiles(motAverage)} a year.`,
    );
    return buildMileageAnswer(text || 'I need two mileage readings about a year apart to work that out.');
  },
};
