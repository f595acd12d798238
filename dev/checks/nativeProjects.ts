// Generates the iOS and Android projects in a temporary directory, and checks what they allow.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

import { ROOT_DIRECTORY } from '../stack/paths';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const PREBUILD_INPUTS = ['app.config.ts', 'app.json', 'assets', 'package.json', 'plugins'];
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.VIBRATE',
];

const modulesDirectory = path.join(ROOT_DIRECTORY, 'node_modules');

function generateProjects(directory: string): void {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  fs.symlinkSync(modulesDirectory, path.join(directory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: directory, stdio: 'inherit' });
}

/** The manifests of the npm packages, which Gradle merges into the app's. */
function listPackageManifests(): string[] {
  return fs
    .readdirSync(modulesDirectory)
    .map((name) => path.join(modulesDirectory, name))
    .flatMap((directory) =>
      path.basename(directory).startsWith('@')
        ? fs.readdirSync(directory).map((name) => path.join(directory, name))
        : directory,
    )
    .map((directory) => path.join(directory, 'android', MANIFEST_PATH))
    .filter((file) => fs.existsSync(file));
}

function listGrantedPermissions(manifests: AndroidConfig.Manifest.AndroidManifest[]): string[] {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

async function checkAndroidManifest(directory: string): Promise<void> {
  const appManifestFile = path.join(directory, 'android/app', MANIFEST_PATH);
  const appManifest = await readAndroidManifestAsync(appManifestFile);
  const packageManifests = await Promise.all(listPackageManifests().map(readAndroidManifestAsync));
  const manifests = [appManifest, ...packageManifests];

  assert.deepEqual(listGrantedPermissions(manifests), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(getMainApplicationOrThrow(appManifest).$['android:allowBackup'], 'false');
  assert.doesNotMatch(JSON.stringify(manifests), /usesCleartextTraffic|networkSecurityConfig/);
  assert.match(JSON.stringify(appManifest.manifest.queries), /"android:scheme":"vnc"/);
  console.log('android: expected permissions, no cleartext, no backup, vnc query');
}

function checkInfoPlist(directory: string): void {
  const plistFile = path.join(directory, 'ios/Hostdeck/Info.plist');
  const plist = fs.readFileSync(plistFile, 'utf8').replace(/\s/g, '');

  assert.deepEqual(plist.match(/\w+UsageDescription/g), ['NSLocalNetworkUsageDescription']);
  assert.doesNotMatch(plist, /<key>NSAllows\w+<\/key><true\/>|NSExceptionDomains/);
  assert.doesNotMatch(plist, /UIBackgroundModes/);
  // AsyncStorage stays out of backups unless this key turns the exclusion off.
  assert.doesNotMatch(plist, /RCTAsyncStorageExcludeFromBackup/);
  assert.match(plist, /<key>LSApplicationQueriesSchemes<\/key><array><string>vnc<\/string>/);
  console.log('ios: expected permissions, no cleartext, no backup, vnc query');
}

async function main(): Promise<void> {
  const directory = fs.mkdtempSync(path.join(tmpdir(), 'hostdeck-prebuild-'));
  try {
    generateProjects(directory);
    await checkAndroidManifest(directory);
    checkInfoPlist(directory);
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

void main();
