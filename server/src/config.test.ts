import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { expect, it } from 'vitest';

import { parseEnvironment } from './config';

const VARIABLES = {
  ...parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8')),
  SIGN_IN_CODE_SECRET: 'x'.repeat(32),
};

it.each([
  'DATABASE_URL',
  'PUBLIC_URL',
  'SIGN_IN_CODE_SECRET',
  'SMTP_URL',
  'MAIL_FROM',
  'VEHICLE_REGISTER_URL',
])('names %s when it is empty', (name) => {
  expect(() => parseEnvironment({ ...VARIABLES, [name]: '' })).toThrow(`${name}: required but not set`);
});

it('names a variable that has an invalid value', () => {
  expect(() => parseEnvironment({ ...VARIABLES, SMTP_URL: 'mail.example.com' })).toThrow(
    'SMTP_URL: Invalid URL',
  );
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseEnvironment({ ...VARIABLES, PUBLIC_URL: 'https://tickover.example/' }).PUBLIC_URL).toBe(
    'https://tickover.example',
  );
});
