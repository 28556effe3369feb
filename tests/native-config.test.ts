import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { fromRoot } from '../scripts/lib/shell.mjs';

// Runs the config plugins as `expo prebuild` would, and writes nothing.
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: fromRoot('mobile'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  ),
);
const { infoPlist } = config._internal.modResults.ios;

test('iOS gets the scene life cycle, without which a build from Xcode 27 dies at launch', () => {
  const scenes = infoPlist.UIApplicationSceneManifest.UISceneConfigurations;
  expect(scenes.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

test('iOS is asked only to add photos and to reach the local network', () => {
  expect(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSLocalNetworkUsageDescription', 'NSPhotoLibraryAddUsageDescription']);
});

test('the app and every package carry one version', () => {
  for (const folder of ['.', 'core', 'api', 'mobile'])
    expect(JSON.parse(readFileSync(fromRoot(folder, 'package.json'), 'utf8')).version).toBe(config.version);
});
