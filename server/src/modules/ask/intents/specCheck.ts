import { listSpecGroups, type CheckFact, type CheckResult } from '@tickover/contracts/checks';
import { formatInteger } from '@tickover/contracts/common';

import { composeCheckAnswer } from '../answers/checks';
import { LINKS } from '../answers/links';
import type { Intent } from '../intent';
import { createKeywordMatcher } from '../language/terms';

const isAboutEngineSize = createKeywordMatcher('engine size, engine big, engine capacity, engine litre, cc');
const isAboutEquipment = createKeywordMatcher('equipment, come with, heated');
const isAboutSize = createKeywordMatcher('dimensions, boot, seat, seater, big, metres');

function listSpecFacts(spec: CheckResult<'spec'>, terms: string[]): CheckFact[] {
  if (terms.includes('vin')) return [{ label: 'VIN', value: spec.vin }];
  if (isAboutEquipment(terms)) {
    return [
      { label: 'Factory options', value: spec.factoryOptions && (spec.factoryOptions.join(', ') || 'None') },
      { label: 'Standard equipment', value: spec.standardEquipment?.join(', ') || null },
    ];
  }
  const groups = listSpecGroups(spec).filter(({ topic }) => (topic === 'size') === isAboutSize(terms));
  return groups.flatMap(({ facts }) => facts);
}

export const specCheckIntent: Intent = {
  name: 'specCheck',
  keywords: `
    spec, bhp, top speed, dimensions, equipment, gearbox, manual, vin, factory, engine size, engine big,
    what engine, engine capacity, engine litre, cc, boot, how many seat, seater, co2, wheel drive, 4wd,
    awd, 4x4, come with, heated seat, how long metres, how big, how many door, cylinders, turbo, version,
    variant, ps, size, technical, wheelbase, under bonnet`,
  examples: [
    'what spec is it',
    'spec',
    'what trim level is it',
    'show the factory specification',
    'full technical specs',
    'how much bhp has it got',
    'what is the horsepower',
    'how powerful is the engine',
    'bhp',
    'what is the 0 to 60',
    'what is the top speed',
    'how fast does it go',
    'what size is the engine',
    'engine size',
    'what engine has it got',
    'how many cc is it',
    'how big is the boot',
    'boot space in litres',
    'what are the dimensions',
    'how much does it weigh',
    'kerb weight',
    'what options did it come with',
    'what factory extras were fitted',
    'standard equipment',
    'is it manual or automatic',
    'what gearbox does it have',
    'how many gears',
    'what is the vin',
    'vin',
    'how many seats has it got',
    'what are the co2 emissions',
    'is it four wheel drive',
    'is it front or rear wheel drive',
    'did it come with sat nav',
    'does it have heated seats',
    'is it a manual',
    'is it awd',
    'what litre engine is it',
    'boot capacity',
    'how many horses has it got',
    '0 60 time',
    'what extras does it have',
    'is it an auto',
    'how heavy is it',
    'how many doors',
    'whats the boot size',
    'top speed',
    'whats the factory spec',
    'what came fitted as standard',
    'whats the co2',
    'whats the power output',
    'what model trim have i got',
    'list the optional extras',
    'whats the boot capacity',
    'what toys did it come with from the factory',
    'is it front wheel drive',
    'how big is the fuel tank',
    'whats the kerb weight',
    'which version is it',
    'what variant have i got',
    'is it the top spec',
    'how many cylinders has it got',
    'has it got a turbo',
    'how many litres is the boot',
    'how powerful is it',
    'how many ps is it',
    'what size is my car',
    'technical details',
    'what is the wheelbase',
    'did it have air con from the factory',
    'how much bhp has my xxx got',
    'did it come with xxx from the factory',
    'what factory options has it got',
    'what is the engine capacity',
    'how many brake horse has it got',
    'which options did it have from new',
    'whats it got under the bonnet',
    'how many bhp does it put out',
    'whats the official co2 figure',
    'does it have alloy wheels',
    'what trim did it leave the factory in',
    'boot size in litres',
    'how big is the engine',
    'whats the 0 to 60 time',
    'was it specced with a sunroof',
  ],
  composeAnswer(data, { terms }) {
    const { engineCapacityCc } = data.vehicle;
    // The register gives the engine size without a check.
    if (isAboutEngineSize(terms) && engineCapacityCc !== null) {
      return {
        text: `Its engine is ${formatInteger(engineCapacityCc)} cc.`,
        fieldsUsed: ['engineCapacityCc'],
        links: [LINKS.overview],
      };
    }
    return composeCheckAnswer(data, 'spec', ({ result }) => listSpecFacts(result, terms));
  },
};
