import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import plistModule from '@expo/plist';
import { beforeAll, expect, test } from 'vitest';
import { scratchDir } from '../support/scratch';

const project = scratchDir();
const read = (...path: string[]): string => readFileSync(join(project, ...path), 'utf8');
const MANIFEST = 'android/src/main/AndroidManifest.xml';
let manifest: string;
let plist: Record<string, any>;

// In a copy, because prebuild writes two folders and edits package.json.
beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'scripts'])
    cpSync(name, join(project, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    stdio: 'pipe',
  });
  manifest = read('android/app/src/main/AndroidManifest.xml');
  plist = plistModule.parse(read('ios/AnimeWatchingSocial/Info.plist'));
});

function permissionsIn(xml: string, removed = false): string[] {
  return (xml.match(/<uses-permission[^>]*>/g) ?? [])
    .filter((tag) => tag.includes('tools:node="remove"') === removed)
    .map((tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)![1]!);
}

test('Android gets the permissions that the app uses and no others, counting those that libraries bring', () => {
  const libraries = Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).devDependencies)
    .map((name) => join('node_modules', name, MANIFEST))
    .filter((path) => existsSync(path));
  const asked = [manifest, ...libraries.map((path) => readFileSync(path, 'utf8'))].flatMap((xml) =>
    permissionsIn(xml),
  );
  const removed = permissionsIn(manifest, true);
  expect([...new Set(asked)].filter((name) => !removed.includes(name)).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('Android allows picture-in-picture, links and plain HTTP, backs nothing up, and has room to store', () => {
  for (const setting of [
    'supportsPictureInPicture="true"',
    'scheme="animesocial"',
    'usesCleartextTraffic="true"',
    'allowBackup="false"',
    'dataExtractionRules="@xml/secure_store_data_extraction_rules"',
    'resource="@drawable/notification_icon"',
    // With predictive back on, BackHandler hears nothing.
    'enableOnBackInvokedCallback="false"',
  ])
    expect(manifest).toContain(`android:${setting}`);
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
});

test("iOS explains each permission in the app's own words", () => {
  expect(
    Object.fromEntries(Object.entries(plist).filter(([key]) => key.endsWith('UsageDescription'))),
  ).toEqual({
    NSCameraUsageDescription: expect.stringContaining('video call'),
    NSLocalNetworkUsageDescription: expect.stringContaining('server in your home'),
    NSMicrophoneUsageDescription: expect.stringContaining('voice notes'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('photo that you choose'),
  });
});

test('iOS allows background sound and checks, links and plain HTTP, and keeps downloads out of iCloud', () => {
  expect(plist.UIBackgroundModes.sort()).toEqual(['audio', 'fetch', 'processing']);
  expect(plist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
  expect(plist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('animesocial');
  // Beside NSAllowsLocalNetworking this would be ignored, and a name such as nas.lan refused.
  expect(plist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  expect(read('ios/AnimeWatchingSocial/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  expect(read('ios/AnimeWatchingSocial/AnimeWatchingSocial.entitlements')).not.toContain('aps-environment');
});
