import type { FuelType } from '@tickover/contracts/vehicles';

import { LINKS } from '../answers/links';
import { joinSentences } from '../answers/wording';
import type { Intent } from '../intent';

const FUEL_DESCRIPTIONS: Record<FuelType, string> = {
  petrol: 'It runs on petrol.',
  diesel: 'It runs on diesel.',
  electric: 'It is fully electric.',
  hybrid: 'It is a hybrid. The label inside the fuel flap says which fuel it takes.',
  other: 'It is not recorded as petrol, diesel, hybrid or electric. Check the label inside the fuel flap.',
};

export const fuelTypeIntent: Intent = {
  name: 'fuelType',
  keywords: `
    fuel, electric, hybrid, run on, what fill, what pump, what tank, pump, nozzle, what take, misfuel`,
  examples: [
    'what fuel does it take',
    'fuel type',
    'is it petrol or diesel',
    'is it a diesel',
    'what does it run on',
    'is it electric',
    'is it a hybrid',
    'is it fully electric or hybrid',
    'what type of fuel does it use',
    'what kind of fuel do i need',
    'does it take unleaded',
    'what do i fill it up with',
    'which pump do i use',
    'what fuel should i put in',
    'what fuel goes in it',
    'does it run on petrol',
    'is it petrol or electric',
    'what sort of fuel',
    'what fuel is it',
    'do i put petrol or diesel in it',
    'what goes in the tank',
    'what do i put in it at the pump',
    'is it hybrid or full electric',
    'what should i fill up with',
    'what sort of fuel goes in',
    'at the garage now petrol or diesel',
    'what does she drink petrol or diesel',
    'which fuel does it need',
    'what do i fill it with',
    'is my engine diesel',
    'which nozzle do i use',
    'what is it fuelled by',
    'can i put diesel in it',
    'do i plug it in',
    'what is the fuel listed as',
    'what does it take at the petrol station',
    'does it need petrol',
    'what fuel type is it',
    'what kind of fuel should i be putting in',
    'borrowed this and dont know if its petrol or diesel',
    'does it use diesel',
    'is this one the petrol',
    'what fuel do i use',
    'what fuel does it use',
    'what do i put in the tank',
    'which fuel goes in this one',
    'what fuel does it run on',
    'what type of fuel do i put in',
    'is it fully electric',
  ],
  composeAnswer: ({ vehicle: { fuelType, isPlugIn } }) => ({
    text: joinSentences(
      FUEL_DESCRIPTIONS[fuelType],
      fuelType === 'hybrid' && isPlugIn && 'It also plugs in to charge.',
    ),
    fieldsUsed: ['fuelType'],
    links: [LINKS.overview],
  }),
};
