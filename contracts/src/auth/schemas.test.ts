import { describe, expect, it } from 'vitest';

import { emailSchema, tokenRequestSchema } from './schemas';

describe('emailSchema', () => {
  it.each(['Sam@Example.COM', ' sam@example.com\n', 'sam @ example.com'])('normalizes %j', (text) => {
    expect(emailSchema.parse(text)).toBe('sam@example.com');
  });

  it.each(["sam.o'neill@example.co.uk", 'sam+cars@example.com'])('accepts %s', (email) => {
    expect(emailSchema.parse(email)).toBe(email);
  });

  it.each(['', 'sam', 'sam@example', 'sam@example.com,kim@example.com'])('rejects %j', (text) => {
    expect(emailSchema.safeParse(text).success).toBe(false);
  });

  it('rejects an address longer than 254 characters', () => {
    expect(emailSchema.safeParse('@example.com'.padStart(255, 'a')).success).toBe(false);
  });
});

describe('tokenRequestSchema', () => {
  it.each(['012345', '012 345', ' 012345\n'])('parses the code %j as 012345', (code) => {
    expect(tokenRequestSchema.parse({ email: 'sam@example.com', code }).code).toBe('012345');
  });

  it.each(['12345', '1234567', '12345a', 123456])('rejects the code %j', (code) => {
    expect(tokenRequestSchema.safeParse({ email: 'sam@example.com', code }).success).toBe(false);
  });
});
