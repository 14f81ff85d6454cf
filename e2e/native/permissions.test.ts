import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  EXPECTED_ANDROID_PERMISSIONS,
  EXPECTED_IOS_BACKGROUND_MODES,
  EXPECTED_IOS_USAGE_DESCRIPTIONS,
} from './expectedPermissions';
import {
  listMergedPermissions,
  prebuildApp,
  readLibraryPrivacyManifests,
  readManifestPermissions,
  readPlist,
} from './nativeProjects';

const projectDirectory = await mkdtemp(path.join(os.tmpdir(), 'tickover-prebuild-'));
const iosAppDirectory = path.join(projectDirectory, 'ios/Tickover');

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
    infoPlist = await readPlist(path.join(iosAppDirectory, 'Info.plist'));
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

it('requests no iOS entitlement', async () => {
  const entitlements = await readPlist(path.join(iosAppDirectory, 'Tickover.entitlements'));

  expect(Object.keys(entitlements)).toEqual([]);
});

describe('PrivacyInfo.xcprivacy', () => {
  const readAppManifest = () => readPlist(path.join(iosAppDirectory, 'PrivacyInfo.xcprivacy'));

  function listApiReasons({ NSPrivacyAccessedAPITypes = [] }) {
    return NSPrivacyAccessedAPITypes.flatMap((api) =>
      api.NSPrivacyAccessedAPITypeReasons.map((reason) => `${api.NSPrivacyAccessedAPIType} ${reason}`),
    );
  }

  it("has exactly the libraries' API reasons", async () => {
    const libraryReasons = (await readLibraryPrivacyManifests()).flatMap(listApiReasons);

    expect(new Set(listApiReasons(await readAppManifest()))).toEqual(new Set(libraryReasons));
  });

  it('declares no tracking', async () => {
    expect((await readAppManifest()).NSPrivacyTracking).toBe(false);
  });
});
