import { generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { rootCertificates } from 'node:tls';
import { parseEnv } from 'node:util';

import { expect, it } from 'vitest';

import { parseEnvironment } from './config';

const PRIVATE_KEY = generateKeyPairSync('ed25519').privateKey.export({ type: 'pkcs8', format: 'pem' });

const VARIABLES = {
  ...parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8')),
  SIGN_IN_CODE_SECRET: 'x'.repeat(32),
  APP_STORE_ROOT_CERTIFICATE: rootCertificates[0].replace(/-----.+-----/g, ''),
  GOOGLE_PLAY_PRIVATE_KEY: PRIVATE_KEY,
};

it.each([
  'DATABASE_URL',
  'PUBLIC_URL',
  'SIGN_IN_CODE_SECRET',
  'SMTP_URL',
  'MAIL_FROM',
  'VEHICLE_REGISTER_URL',
  'DATA_DIRECTORY',
  'FILE_DIRECTORY',
  'CHECK_PROVIDER_URL',
  'APP_STORE_ROOT_CERTIFICATE',
  'GOOGLE_PLAY_PRIVATE_KEY',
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

it.each(['APP_STORE_ROOT_CERTIFICATE', 'GOOGLE_PLAY_PRIVATE_KEY'])(
  'names %s when it cannot be parsed',
  (name) => {
    expect(() => parseEnvironment({ ...VARIABLES, [name]: 'truncated' })).toThrow(`${name}: Expected a`);
  },
);

it('accepts a private key with escaped line breaks', () => {
  const variables = { ...VARIABLES, GOOGLE_PLAY_PRIVATE_KEY: PRIVATE_KEY.replaceAll('\n', '\\n') };

  expect(parseEnvironment(variables).GOOGLE_PLAY_PRIVATE_KEY.type).toBe('private');
});
