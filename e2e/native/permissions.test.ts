import plist from '@expo/plist';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  EXPECTED_ANDROID_PERMISSIONS,
  EXPECTED_IOS_BACKGROUND_MODES,
  EXPECTED_IOS_USAGE_DESCRIPTIONS,
} from './expectedPermissions';
import { listMergedPermissions, prebuildApp, readManifestPermissions } from './nativeProjects';

const projectDirectory = await mkdtemp(path.join(os.tmpdir(), 'tickover-prebuild-'));

beforeAll(() => prebuildApp(projectDirectory));
afterAll(() => rm(projectDirectory, { recursive: true }));

describe('AndroidManifest.xml', () => {
  const appModuleDirectory = path.join(projectDirectory, 'android/app');

  it('requests exactly the expected permissions', async () => {
    const permissions = await listMergedPermissions(appModuleDirectory);

    expect(permissions.toSorted()).toEqual(EXPECTED_ANDROID_PERMISSIONS.toSorted());
  });

  it('declares each permission once', async () => {
    const names = (await readManifestPermissions(appModuleDirectory)).map(({ name }) => name);

    expect(names).toEqual([...new Set(names)]);
  });
});

describe('Info.plist', () => {
  let infoPlist;
  let usageKeys;

  beforeAll(async () => {
    infoPlist = plist.parse(await readFile(path.join(projectDirectory, 'ios/Tickover/Info.plist'), 'utf8'));
    usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  });

  it('has exactly the expected usage descriptions', () => {
    expect(usageKeys.toSorted()).toEqual(EXPECTED_IOS_USAGE_DESCRIPTIONS.toSorted());
  });

  it("has no usage description left at a config plugin's default text", () => {
    const defaultTextKeys = usageKeys.filter((key) => infoPlist[key].startsWith('Allow $(PRODUCT_NAME)'));

    expect(defaultTextKeys).toEqual([]);
  });

  it('has exactly the expected background modes', () => {
    expect(infoPlist.UIBackgroundModes.toSorted()).toEqual(EXPECTED_IOS_BACKGROUND_MODES.toSorted());
  });
});
