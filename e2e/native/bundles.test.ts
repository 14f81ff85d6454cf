// Checks the output of `npm run build`.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';

import { TEST_LOGINS } from '@tickover/dev/server/sampleData/account';

import { MOBILE_DIRECTORY } from '../support/paths';

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const PRODUCTION_SOURCE_PATTERN = /^\/(contracts\/src|mobile\/src|mobile\/modules|mobile\/index\.ts)/;

function readExportedFile(relativePath) {
  return readFileSync(path.join(MOBILE_DIRECTORY, 'dist', relativePath));
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const bundlePath = JSON.parse(readExportedFile('metadata.json')).fileMetadata[platform].bundle;
  const bytecode = readExportedFile(bundlePath);
  const { sources } = JSON.parse(readExportedFile(`${bundlePath}.map`));

  it('is Hermes bytecode', () => {
    expect(bytecode.readBigUInt64LE()).toBe(HERMES_MAGIC_NUMBER);
  });

  it('is at most 8 MB', () => {
    expect(bytecode.byteLength).toBeLessThanOrEqual(8_000_000);
  });

  it('contains the production entry point', () => {
    expect(sources).toContain('/mobile/index.ts');
  });

  it('contains no workspace module outside the production source', () => {
    const workspaceSources = sources.filter(
      (source) => source.startsWith('/') && !source.includes('/node_modules/'),
    );

    expect(workspaceSources.filter((source) => !PRODUCTION_SOURCE_PATTERN.test(source))).toEqual([]);
  });

  it.each(Object.values(TEST_LOGINS))('does not contain the test login $email', ({ email }) => {
    expect(bytecode.includes(email)).toBe(false);
  });
});
