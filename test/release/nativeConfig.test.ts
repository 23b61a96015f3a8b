// Generates the native projects in a copy of the app, which needs no native SDK, and reads them.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import packageLock from '../../package-lock.json';

const PREBUILD_TIMEOUT_MS = 180_000;

let projectDirectory: string;

function readGeneratedFile(file: string) {
  return readFileSync(path.join(projectDirectory, file), 'utf8');
}

function listPermissions(manifest: string, isRemoved: boolean) {
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name!.replace('android.permission.', ''));
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'tillera-prebuild-'));
  for (const entry of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: 'true', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

  test('asks for location, internet and vibration only, with the libraries’ manifests merged', () => {
    const appManifest = readGeneratedFile(MANIFEST);
    const libraryManifests = Object.keys(packageLock.packages)
      .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
      .filter((file) => existsSync(file))
      .map((file) => readFileSync(file, 'utf8'));
    const removedPermissions = listPermissions(appManifest, true);

    const permissions = [appManifest, ...libraryManifests]
      .flatMap((manifest) => listPermissions(manifest, false))
      .filter((name) => !removedPermissions.includes(name));

    expect([...new Set(permissions)].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('has allowBackup off', () => {
    expect(readGeneratedFile(MANIFEST)).toContain('android:allowBackup="false"');
  });

  test('raises AsyncStorage’s total limit', () => {
    expect(readGeneratedFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=200$/m,
    );
  });
});

describe('iOS', () => {
  test('has no background location', () => {
    expect(readGeneratedFile('ios/Tillera/Info.plist')).not.toMatch(
      /UIBackgroundModes|NSLocationAlways/,
    );
  });

  test.each([
    ['en', 'reads your position once'],
    ['fr', 'lit votre position'],
    ['de', 'liest Ihren Standort'],
  ])('has the location prompt in %s', (language, expectedText) => {
    expect(
      readGeneratedFile(`ios/Tillera/Supporting/${language}.lproj/InfoPlist.strings`),
    ).toContain(expectedText);
  });

  test('has a privacy manifest without tracking or collected data', () => {
    const manifest = readGeneratedFile('ios/Tillera/PrivacyInfo.xcprivacy');

    expect(manifest).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(manifest).toMatch(/<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });
});
