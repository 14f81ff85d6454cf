import { generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { rootCertificates } from 'node:tls';
import { parseEnv } from 'node:util';

import { expect, it } from 'vitest';

import { parseEnvironment, VARIABLE_NAMES } from './config';

const PRIVATE_KEY = generateKeyPairSync('ed25519').privateKey.export({ type: 'pkcs8', format: 'pem' });

const EXAMPLE_FILE = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8');
const SETTINGS_PAGE = readFileSync(new URL('../../docs/configuration.md', import.meta.url), 'utf8');

const REQUIRED_VARIABLES = { ...parseEnv(EXAMPLE_FILE), SIGN_IN_CODE_SECRET: 'x'.repeat(32) };
const VARIABLES = {
  ...REQUIRED_VARIABLES,
  CHECK_PROVIDER_URL: 'https://checks.example.com',
  CHECK_PROVIDER_API_KEY: 'key',
  APP_STORE_BUNDLE_ID: 'uk.co.tickover.app',
  APP_STORE_ROOT_CERTIFICATE: rootCertificates[0].replace(/-----.+-----/g, ''),
  GOOGLE_PLAY_PACKAGE_NAME: 'uk.co.tickover.app',
  GOOGLE_PLAY_CLIENT_EMAIL: 'billing@example.com',
  GOOGLE_PLAY_PRIVATE_KEY: PRIVATE_KEY,
};

it('lists exactly the variables that it reads in .env.example', () => {
  expect(EXAMPLE_FILE.match(/(?<=^(# )?)[A-Z_]+(?==)/gm).toSorted()).toEqual(VARIABLE_NAMES.toSorted());
});

it('describes every variable in docs/configuration.md', () => {
  expect(VARIABLE_NAMES.filter((name) => !SETTINGS_PAGE.includes(`\`${name}\``))).toEqual([]);
});

it('needs no store and no check provider', () => {
  expect(parseEnvironment(REQUIRED_VARIABLES)).toMatchObject({
    checkProvider: undefined,
    appStore: undefined,
    googlePlay: undefined,
  });
});

it.each([
  'DATABASE_URL',
  'PUBLIC_URL',
  'SIGN_IN_CODE_SECRET',
  'SMTP_URL',
  'MAIL_FROM',
  'VEHICLE_REGISTER_URL',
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

it.each(['APP_STORE_ROOT_CERTIFICATE', 'GOOGLE_PLAY_PRIVATE_KEY', 'TRUSTED_PROXIES'])(
  'names %s when it cannot be parsed',
  (name) => {
    expect(() => parseEnvironment({ ...VARIABLES, [name]: 'truncated' })).toThrow(`${name}: Expected a`);
  },
);

it('accepts addresses, CIDR ranges and named ranges in TRUSTED_PROXIES', () => {
  const variables = { ...VARIABLES, TRUSTED_PROXIES: '127.0.0.1, ::1,10.0.0.0/8, fd00::/8, loopback' };

  expect(parseEnvironment(variables).TRUSTED_PROXIES).toBe('127.0.0.1, ::1,10.0.0.0/8, fd00::/8, loopback');
});

it('accepts a private key with escaped line breaks', () => {
  const variables = { ...VARIABLES, GOOGLE_PLAY_PRIVATE_KEY: PRIVATE_KEY.replaceAll('\n', '\\n') };

  expect(parseEnvironment(variables).googlePlay.GOOGLE_PLAY_PRIVATE_KEY.type).toBe('private');
});
