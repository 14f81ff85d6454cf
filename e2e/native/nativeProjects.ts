import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, readdir, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { MOBILE_DIRECTORY, REPOSITORY_DIRECTORY } from '../support/paths';
import { runExpo } from '../support/runExpo';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json'];

interface AndroidModule {
  sourceDir: string;
}

interface ExpoModuleList {
  modules: { projects: AndroidModule[] }[];
}

interface ExpoPodList {
  modules: { pods: { podspecDir: string }[] }[];
}

interface ReactNativeModuleList {
  reactNativePath: string;
  dependencies: Record<string, { root: string; platforms: { android: AndroidModule } }>;
}

/** Generates ios/ and android/ in `outputDirectory`, which leaves the checkout unchanged. */
export async function prebuildApp(outputDirectory: string): Promise<void> {
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(MOBILE_DIRECTORY, name), path.join(outputDirectory, name), { recursive: true });
  }
  await symlink(path.join(REPOSITORY_DIRECTORY, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  await runExpo(outputDirectory, ['prebuild', '--no-install']);
}

/** Reads the permission elements of one Gradle module's manifest. */
export async function readManifestPermissions(moduleDirectory: string) {
  const manifestPath = path.join(moduleDirectory, 'src/main/AndroidManifest.xml');
  if (!existsSync(manifestPath)) return [];

  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const elements = [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
  return elements.map(({ $: attributes }) => ({
    name: attributes['android:name'],
    isBlocked: attributes['tools:node'] === 'remove',
  }));
}

/** Returns the permissions that Gradle's manifest merger takes from the app and its autolinked libraries. */
export async function listMergedPermissions(appModuleDirectory: string): Promise<string[]> {
  const moduleDirectories = [appModuleDirectory, ...(await listGradleModuleDirectories())];
  const permissions = (await Promise.all(moduleDirectories.map(readManifestPermissions))).flat();

  const names = new Set(permissions.map(({ name }) => name));
  for (const { name, isBlocked } of permissions) {
    if (isBlocked) names.delete(name);
  }
  return [...names];
}

async function listGradleModuleDirectories(): Promise<string[]> {
  const { modules } = await runAutolinking<ExpoModuleList>('resolve', 'android');
  const { dependencies } = await runAutolinking<ReactNativeModuleList>('react-native-config', 'android');
  const expoModules = modules.flatMap(({ projects }) => projects);
  const reactNativeModules = Object.values(dependencies).map(({ platforms }) => platforms.android);
  return [...expoModules, ...reactNativeModules].map(({ sourceDir }) => sourceDir);
}

export async function readPlist(filePath: string): Promise<unknown> {
  return plist.parse(await readFile(filePath, 'utf8')) as unknown;
}

/** Reads the privacy manifests of React Native and of each autolinked iOS library. */
export async function readLibraryPrivacyManifests(): Promise<unknown[]> {
  const manifests = [];
  for (const directory of await listPodDirectories()) {
    for (const filePath of await readdir(directory, { recursive: true })) {
      if (filePath.endsWith('.xcprivacy')) manifests.push(await readPlist(path.join(directory, filePath)));
    }
  }
  return manifests;
}

async function listPodDirectories(): Promise<string[]> {
  const { modules } = await runAutolinking<ExpoPodList>('resolve', 'apple');
  const { reactNativePath, dependencies } = await runAutolinking<ReactNativeModuleList>(
    'react-native-config',
    'ios',
  );
  return [
    reactNativePath,
    ...modules.flatMap(({ pods }) => pods.map(({ podspecDir }) => podspecDir)),
    ...Object.values(dependencies).map(({ root }) => root),
  ];
}

async function runAutolinking<Output>(command: string, platform: string): Promise<Output> {
  const args = ['expo-modules-autolinking', command, `--platform=${platform}`, '--json'];
  const { stdout } = await promisify(execFile)('npx', args, { cwd: MOBILE_DIRECTORY });
  return JSON.parse(stdout) as Output;
}
