import { formatMonth } from '@tickover/contracts/common';

import { LINKS } from '../answers/links';
import { formatInterval } from '../answers/wording';
import type { Intent } from '../intent';

export const ageIntent: Intent = {
  name: 'age',
  keywords: `
    age, old, what year, model year, registered, built, registration year, when new, older, 2018,
    what year factory, year, how new, how long road, when first sold, roll line`,
  examples: [
    'how old is it',
    'age',
    'what age is my car',
    'what year was it made',
    'when was it built',
    'when was it first registered',
    'date of first registration',
    'year of manufacture',
    'how many years old is it',
    'what year was it registered',
    'model year',
    'is it over ten years old',
    'what year is the reg',
    'registration year',
    'when was it new',
    'is it older than 10 years',
    'build date',
    'when was it first on the road',
    'what year model is it',
    'first registered',
    'is it a 2018',
    'what year did it come out of the factory',
    'year of the car',
    'how long ago was it registered',
    'how long has it been on the road',
    'is it more than 3 years old',
    'how new is it',
    'what year did it come out',
    'when did it roll off the line',
    'when was it first sold',
    'how many years has it been going',
    'how old would it be',
    'how old is the vehicle in years',
    'what year is my motor',
    'whats the year of manufacture',
    'when was it brand new',
    'how old is my old car',
    'what year does it date from',
    'when was it 1st registered',
    'when was it first registered with the dvla',
    'how long ago was it made',
    'what year is the old thing',
  ],
  composeAnswer({ vehicle: { year, firstRegistered }, today }) {
    if (firstRegistered === null) {
      return {
        text: `It was made in ${year}. The register holds no date of first registration.`,
        fieldsUsed: ['year'],
        links: [LINKS.overview],
      };
    }
    const age = formatInterval(firstRegistered, today);
    return {
      text: `It is a ${year} car, first registered in ${formatMonth(firstRegistered)}, ${age} ago.`,
      fieldsUsed: ['year', 'firstRegistered'],
      links: [LINKS.overview],
    };
  },
};
