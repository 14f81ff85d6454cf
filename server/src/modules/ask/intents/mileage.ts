import { formatDate, formatMiles } from '@tickover/contracts/common';
import { findMileageDrop, getMotReadings } from '@tickover/contracts/vehicles';

import { LINKS } from '../answers/links';
import { joinSentences } from '../answers/wording';
import type { Intent } from '../intent';
import { isInPeriod } from '../language/period';

const MILEAGE_DROP_WARNING = 'The mileage fell between two of its MOTs, so check its history.';

export const mileageIntent: Intent = {
  name: 'mileage',
  keywords: 'mileage, clock, how far gone, how far travelled, reading, how many k, how far driven',
  examples: [
    'what is the mileage',
    'mileage',
    'current mileage',
    'how many miles has it done',
    'how many miles are on it',
    'how many miles on the clock',
    'what does the odometer say',
    'latest odometer reading',
    'what was the mileage at the last mot',
    'what mileage is it on',
    'last recorded mileage',
    'total mileage',
    'what was the mileage in 2021',
    'has it been clocked',
    'is the mileage genuine',
    'any mileage discrepancies',
    'has the mileage ever gone down',
    'estimated mileage',
    'how far has it travelled in total',
    'what mileage do you have for it',
    'what is it sitting at miles wise',
    'is it over 100k miles',
    'mileage history',
    'how many miles has it covered',
    'what did the odometer read at its last test',
    'whats the latest mileage reading',
    'how many miles is it up to',
    'mileage at last mot',
    'what sort of mileage has it done',
    'whats it done miles wise',
    'how many miles were on it at the last mot',
    'how many thousand miles has it done',
    'whats the clock showing',
    'has it hit 100k yet',
    'last known mileage',
    'whats the total mileage on the thing',
    'how many miles has it racked up',
    'buyer is asking the mileage',
    'how leggy is it miles wise',
    'what is the reading on the dash',
    'what is the mileage up to',
    'how many k has it done',
    'has the mileage been tampered with',
    'what mileage did i last enter',
    'how many miles from new',
    'how far has it been driven in its life',
    'how high is the mileage',
    'what is the recorded mileage',
    'i need the mileage for a xxx',
    'what is the mileage on my xxx',
    'how many miles has this xxx done',
    'what is the xxx mileage on it',
    'how many miles has the car done in total',
    'how many miles at the 2024 mot',
    'whats the most up to date mileage',
    'mileage reading',
    'what was the mileage when it was last motd',
    'mileage as of today',
    'filling in a form need current mileage',
    'has it done more than 60000 miles',
    'whats the latest recorded mileage',
    'latest miles',
    'whats the mileage reading now',
    'buyer wants to know the miles',
  ],
  entityNames: ['period'],
  async composeAnswer(data, { period: namedPeriod, terms }) {
    const { vehicle, today } = data;
    // "The mileage today" asks for the current figure, not for a reading taken today.
    const period = namedPeriod?.from === today ? undefined : namedPeriod;
    const motReadings = getMotReadings(await data.listMotTests());
    const isAboutMot = terms.includes('mot');
    const reading = isAboutMot
      ? motReadings.filter(({ date }) => isInPeriod(date, period)).at(-1)
      : await data.findNewestReading(period?.to ?? today);
    const scope = joinSentences(isAboutMot ? 'MOT reading' : 'mileage reading', period?.label);
    if (!reading || !isInPeriod(reading.date, period)) {
      return { text: `I have no ${scope}.`, fieldsUsed: ['mileage'], links: [LINKS.updateMileage] };
    }

    const isAboutToday = !period && !isAboutMot;
    const estimate = isAboutToday && vehicle.mileageIsEstimate ? vehicle.mileage : null;
    const hasMileageDrop = findMileageDrop(motReadings) !== null;
    return {
      text: joinSentences(
        `The last ${scope} was ${formatMiles(reading.mileage)}, on ${formatDate(reading.date)}.`,
        estimate !== null &&
          estimate > reading.mileage &&
          `It is now on an estimated ${formatMiles(estimate)}.`,
        hasMileageDrop && MILEAGE_DROP_WARNING,
      ),
      fieldsUsed: ['mileage', 'motTests'],
      links: [isAboutToday && !hasMileageDrop ? LINKS.updateMileage : LINKS.motHistory],
    };
  },
};
