import type { WorkItem } from '@tickover/contracts/records';

export interface Part {
  /** As it reads after "the". */
  label: string;
  /** Comma-separated: what owners and MOT testers call it. */
  synonyms: string;
  workItems: WorkItem[];
}

/** Keyed by term. */
export const PARTS: Record<string, Part> = {
  oil: { label: 'oil', synonyms: 'engine oil, oil filter', workItems: ['oilAndFilter'] },
  filter: {
    label: 'filters',
    synonyms: 'filters',
    workItems: ['oilAndFilter', 'airFilter', 'cabinFilter', 'fuelFilter'],
  },
  airFilter: { label: 'air filter', synonyms: 'air filter', workItems: ['airFilter'] },
  cabinFilter: { label: 'cabin filter', synonyms: 'cabin filter, pollen filter', workItems: ['cabinFilter'] },
  fuelFilter: { label: 'fuel filter', synonyms: 'fuel filter, diesel filter', workItems: ['fuelFilter'] },
  sparkPlug: {
    label: 'spark plugs',
    synonyms: 'spark plug, the plugs, new plugs',
    workItems: ['sparkPlugs'],
  },
  brakeFluid: { label: 'brake fluid', synonyms: 'brake fluid, break fluid', workItems: ['brakeFluid'] },
  coolant: { label: 'coolant', synonyms: 'antifreeze, anti freeze', workItems: ['coolant'] },
  gearboxOil: {
    label: 'gearbox oil',
    synonyms: 'gearbox oil, gear oil, transmission fluid, transmission oil, dsg oil',
    workItems: ['gearboxOil'],
  },
  aircon: {
    label: 'air conditioning',
    synonyms: 'air con, air conditioning, ac',
    workItems: ['airConditioning'],
  },
  cambelt: {
    label: 'timing belt',
    synonyms: 'cam belt, timing belt, timing chain, wet belt, the belt',
    workItems: ['timingBelt'],
  },
  waterPump: { label: 'water pump', synonyms: 'water pump', workItems: ['waterPump'] },
  brake: {
    label: 'brakes',
    synonyms: 'breaks, handbrake, parking brake, service brake',
    workItems: ['brakePads', 'brakeDiscs', 'brakeFluid'],
  },
  pad: { label: 'brake pads', synonyms: 'brake pad, break pad', workItems: ['brakePads'] },
  disc: {
    label: 'brake discs',
    synonyms: 'brake disc, break disc, brake disk, disk',
    workItems: ['brakeDiscs'],
  },
  battery: { label: 'battery', synonyms: '12v battery', workItems: ['battery'] },
  wiper: { label: 'wipers', synonyms: 'wiper blade, windscreen wiper, blade', workItems: ['wipers'] },
  bulb: {
    label: 'lights',
    synonyms: 'lamp, headlamp, headlight, headlight bulb, brake light, indicator',
    workItems: ['bulbs'],
  },
  clutch: { label: 'clutch', synonyms: 'flywheel', workItems: ['clutch'] },
  exhaust: { label: 'exhaust', synonyms: 'silencer, back box', workItems: ['exhaust'] },
  suspension: {
    label: 'suspension',
    synonyms: 'shock absorber, shocks, spring, wishbone, bushes',
    workItems: ['suspension'],
  },
  steering: {
    label: 'steering',
    synonyms: 'power steering, track rod, steering wheel',
    workItems: ['steering'],
  },
  windscreen: { label: 'windscreen', synonyms: 'windshield', workItems: ['windscreen'] },
  bodywork: { label: 'bodywork', synonyms: 'body work, sill, bumper', workItems: ['bodywork'] },
  tyre: { label: 'tyres', synonyms: 'tire, tread, new rubber', workItems: ['frontTyres', 'rearTyres'] },
  puncture: { label: 'puncture repair', synonyms: 'puncture repair', workItems: ['punctureRepair'] },
  alignment: {
    label: 'wheel alignment',
    synonyms: 'wheel alignment, the tracking',
    workItems: ['wheelAlignment'],
  },
  rotation: { label: 'tyre rotation', synonyms: 'tyre rotation', workItems: ['tyreRotation'] },
};

const partsByTerm = new Map(Object.entries(PARTS));

export function findPart(term: string): Part | undefined {
  return partsByTerm.get(term);
}
