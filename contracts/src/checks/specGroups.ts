import { formatInteger } from '../common';
import { buildFact, type CheckFact } from './facts';
import type { CheckResult } from './results';

export interface SpecGroup {
  topic: 'engine' | 'performance' | 'size';
  title: string;
  facts: CheckFact[];
}

function buildQuantityFact(label: string, quantity: number | null, unit: string): CheckFact {
  return buildFact(label, quantity, (value) => `${formatInteger(value)} ${unit}`);
}

/** Safe to publish: it omits the VIN. The equipment lists are not included. */
export function listSpecGroups(spec: CheckResult<'spec'>): SpecGroup[] {
  return [
    {
      topic: 'engine',
      title: 'Engine and gearbox',
      facts: [
        { label: 'Engine', value: spec.engine },
        { label: 'Gearbox', value: spec.gearbox },
        { label: 'Drive', value: spec.drive },
        buildQuantityFact('CO₂', spec.co2GramsPerKm, 'g/km'),
      ],
    },
    {
      topic: 'performance',
      title: 'Performance',
      facts: [
        buildQuantityFact('Power', spec.powerBhp, 'bhp'),
        buildQuantityFact('Torque', spec.torqueNm, 'Nm'),
        buildFact('0 to 62 mph', spec.zeroTo62Seconds, (seconds) => `${seconds.toFixed(1)} seconds`),
        buildQuantityFact('Top speed', spec.topSpeedMph, 'mph'),
      ],
    },
    {
      topic: 'size',
      title: 'Size and weight',
      facts: [
        buildQuantityFact('Length', spec.lengthMm, 'mm'),
        buildQuantityFact('Width', spec.widthMm, 'mm'),
        buildQuantityFact('Height', spec.heightMm, 'mm'),
        buildQuantityFact('Kerb weight', spec.kerbWeightKg, 'kg'),
        buildQuantityFact('Boot', spec.bootLitres, 'litres'),
        buildFact('Seats', spec.seatCount, formatInteger),
      ],
    },
  ];
}
