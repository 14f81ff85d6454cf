import { describe, expect, it } from 'vitest';

import { createTextSchema, mileageSchema, phoneNumberSchema } from './fields';

describe('createTextSchema', () => {
  it('trims the text before it checks maxLength', () => {
    expect(createTextSchema(4).parse('  Ford  ')).toBe('Ford');
  });

  it('rejects text longer than maxLength', () => {
    expect(createTextSchema(4).safeParse('Skoda').success).toBe(false);
  });

  it('rejects the NUL character', () => {
    expect(createTextSchema(4).safeParse('a\0b').success).toBe(false);
  });
});

describe('mileageSchema', () => {
  it.each([0, 2_000_000])('accepts %i', (mileage) => {
    expect(mileageSchema.parse(mileage)).toBe(mileage);
  });

  it.each([-1, 10.5, 2_000_001, '100'])('rejects %j', (mileage) => {
    expect(mileageSchema.safeParse(mileage).success).toBe(false);
  });
});

describe('phoneNumberSchema', () => {
  it.each(['07700 900123', '+44 7700 900123', '(020) 7946 0123', '0808-157-0192', '+1 202 555 0123'])(
    'accepts %s as typed',
    (text) => {
      expect(phoneNumberSchema.parse(text)).toBe(text);
    },
  );

  it.each(['', '0770', '07700 900123 900123', 'unknown'])('rejects %j', (text) => {
    expect(phoneNumberSchema.safeParse(text).success).toBe(false);
  });
});
