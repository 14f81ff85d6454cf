import { describe, expect, it } from 'vitest';

import { FAULT_CODE_GROUPS } from './catalogue';
import { describeFaultCode, sortByUrgency } from './faultCodes';

describe('FAULT_CODE_GROUPS', () => {
  const codes = FAULT_CODE_GROUPS.flatMap((group) => Object.keys(group.titleByCode));

  it('lists at least 150 generic codes', () => {
    expect(codes.filter((code) => /^(P[02]|U0)[0-9A-F]{3}$/.test(code)).length).toBeGreaterThanOrEqual(150);
  });

  it('lists each code once, with a title of its own', () => {
    expect(new Set(codes.map((code) => describeFaultCode(code).title)).size).toBe(codes.length);
  });
});

describe('describeFaultCode', () => {
  it('describes a listed code', () => {
    expect(describeFaultCode('P0301')).toMatchObject({
      title: 'Cylinder 1 misfire',
      system: 'Ignition',
      urgency: 'urgent',
      urgencyLabel: 'Book a garage this week',
    });
  });

  it.each(['P0093', 'P0217', 'P0524', 'P2111'])('says to stop driving for %s', (code) => {
    expect(describeFaultCode(code).urgency).toBe('stop');
  });

  it.each([
    ['P049B', 'Emissions control', false],
    ['P16A4', 'Engine electronics', true],
    ['P0A80', 'Hybrid or electric drive', false],
    ['P3000', 'Engine or gearbox', true],
    ['P3400', 'Engine or gearbox', false],
    ['C1104', 'Chassis', true],
    ['B21AB', 'Body', true],
    ['U3106', 'Network', false],
  ])('gives unlisted %s system=%s and isManufacturerSpecific=%s', (code, system, isManufacturerSpecific) => {
    expect(describeFaultCode(code)).toMatchObject({ system, isManufacturerSpecific, urgency: 'unknown' });
  });
});

it('sorts codes by urgency, with unlisted codes last', () => {
  expect(sortByUrgency(['P16A4', 'P0456', 'P0524', 'P0301'])).toEqual(['P0524', 'P0301', 'P0456', 'P16A4']);
});
