import { buildFact, listBatteryFacts, type CheckFact, type CheckResult } from '@tickover/contracts/checks';
import { formatMiles } from '@tickover/contracts/common';

import { composeCheckAnswer } from '../answers/checks';
import { LINKS } from '../answers/links';
import type { Intent } from '../intent';

function listRangeFacts(result: CheckResult<'evRange'>): CheckFact[] {
  return [
    buildFact('Motorway in summer', result.summerRangeMiles?.motorway ?? null, formatMiles),
    buildFact('Motorway in winter', result.winterRangeMiles?.motorway ?? null, formatMiles),
    ...listBatteryFacts(result),
  ];
}

export const evRangeCheckIntent: Intent = {
  name: 'evRangeCheck',
  keywords: `
    range, how far charge, mileage charge, how far battery, mileage battery, how far electric,
    mileage electric, battery health, battery healthy, battery degraded, battery capacity, battery kwh,
    battery size, battery big, battery condition, battery holding, how far winter, state health,
    battery ok, battery worn, charge last, mileage plug in, how far go, one charge`,
  examples: [
    'what is the range',
    'range',
    'ev range',
    'how far will it go on a charge',
    'how many miles on a full charge',
    'what is the real world range',
    'what is the range in winter',
    'how much range do i lose in cold weather',
    'motorway range',
    'how far can i drive before charging',
    'how far can it go on electric only',
    'what is the battery health',
    'how healthy is the battery',
    'has the battery degraded',
    'what is the battery capacity',
    'how many kwh is the battery',
    'how big is the battery',
    'how far on a full battery',
    'what did the range check say',
    'how is the battery holding up',
    'battery state of health',
    'how far will it go in winter',
    'how many miles will i get out of the battery',
    'summer range',
    'how far can i get on one charge',
    'range when its freezing',
    'whats the battery degradation',
    'will it do 200 miles on a charge',
    'how many miles can it do on a full battery',
    'real range in cold weather',
    'is the battery still healthy',
    'how far does it go on a full charge',
    'whats the range on the motorway',
    'battery health',
    'how far can it go on a charge in winter',
    'how much has the battery degraded',
    'how many miles per charge',
    'how good is the battery now',
    'can it do 150 miles without charging',
    'how far will it get me fully charged',
    'whats the actual range not the official one',
    'how much battery capacity has it lost',
    'range in the cold',
    'how long does a charge last',
    'how many miles before i need to plug in',
    'will it get to leeds on one charge',
    'how far can it go from full',
    'what is the electric range',
    'how worn is the battery',
    'what condition is the battery in',
    'does the cold affect my range',
    'how many miles between charges',
    'how far can it go',
    'how far will the battery take me',
    'what is the usable battery size',
    'what is my range on a xxx day',
    'what is the range at xxx',
    'what is the xxx range',
    'how far will it xxx on a charge',
    'what range will i get in winter',
    'how far can i go before it needs charging',
    'realistic range on a frosty day',
    'how many miles will it manage on one charge',
    'has the battery lost much range',
    'how far can i go on a full charge',
    'whats the real range',
    'hows the battery health',
    'winter range',
    'whats the range when its cold out',
    'how far can she go on a single charge',
    'what percent health is the battery at',
    'real life range',
    'whats the range on a full charge',
    'how far does it go in cold weather',
    'real world range',
    'how far on a full battery in winter',
    'how many miles will i get from a full charge',
    'does the range drop much in winter',
  ],
  composeAnswer(data) {
    if (data.vehicle.isPlugIn) {
      return composeCheckAnswer(data, 'evRange', ({ result }) => listRangeFacts(result));
    }
    return {
      text: "Range and battery health come from the EV range check, which doesn't apply because this car doesn't plug in.",
      fieldsUsed: ['fuelType'],
      links: [LINKS.overview],
    };
  },
};
