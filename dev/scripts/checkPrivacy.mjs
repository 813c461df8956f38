// Verifies docs/privacy.md against the native projects that `expo prebuild` generates.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'expo-offline.env', 'assets', 'plugins'];
const PERMISSION_TAGS = ['uses-permission', 'uses-permission-sdk-23'];
const INTERNET = 'android.permission.INTERNET';

const projectCopy = fs.mkdtempSync(path.join(os.tmpdir(), 'roadbed-prebuild-'));
const androidDirectory = path.join(projectCopy, 'android/app');
const iosDirectory = path.join(projectCopy, 'ios/Roadbed');

function readXml(filePath) {
  return configPlugins.XML.parseXMLAsync(fs.readFileSync(filePath, 'utf8'));
}

function readPlist(filePath) {
  return plist.default.parse(fs.readFileSync(filePath, 'utf8'));
}

function getManifestPath(moduleDirectory, sourceSet) {
  return path.join(moduleDirectory, 'src', sourceSet, 'AndroidManifest.xml');
}

async function readApplicationAttributes() {
  const { manifest } = await readXml(getManifestPath(androidDirectory, 'main'));
  return manifest.application[0].$;
}

function runAutolinking(command, platform) {
  const cliPath = 'node_modules/expo/bin/autolinking';
  const args = [cliPath, command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }));
}

function listAndroidLibraryDirectories() {
  const { modules } = runAutolinking('resolve', 'android');
  const { dependencies, reactNativePath } = runAutolinking('react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
    path.join(reactNativePath, 'ReactAndroid'),
  ];
}

function listIosLibraryDirectories() {
  const { modules } = runAutolinking('resolve', 'apple');
  const { dependencies, reactNativePath } = runAutolinking('react-native-config', 'ios');
  return [
    ...modules.flatMap(({ pods }) => pods.map(({ podspecDir }) => podspecDir)),
    ...Object.values(dependencies).map(({ root }) => root),
    reactNativePath,
  ];
}

/**
 * Returns the permissions that `buildType` requests, each with the manifest that adds it. Applies
 * the manifests in Gradle's merge order: libraries, the main source set, then the build type.
 */
async function mergePermissions(buildType) {
  const manifestPaths = [...listAndroidLibraryDirectories(), androidDirectory]
    .flatMap((directory) => ['main', buildType].map((name) => getManifestPath(directory, name)))
    .filter((manifestPath) => fs.existsSync(manifestPath));

  const manifestPathByPermission = {};
  for (const manifestPath of manifestPaths) {
    const { manifest } = await readXml(manifestPath);
    for (const { $: attributes } of PERMISSION_TAGS.flatMap((tag) => manifest[tag] ?? [])) {
      const permission = attributes['android:name'];
      if (attributes['tools:node'] === 'remove') delete manifestPathByPermission[permission];
      else manifestPathByPermission[permission] = manifestPath;
    }
  }
  return manifestPathByPermission;
}

function readAppPrivacyManifest() {
  return readPlist(path.join(iosDirectory, 'PrivacyInfo.xcprivacy'));
}

function readLibraryPrivacyManifests() {
  return listIosLibraryDirectories().flatMap((directory) =>
    fs
      .readdirSync(directory, { recursive: true })
      .filter((relativePath) => relativePath.endsWith('.xcprivacy'))
      .map((relativePath) => readPlist(path.join(directory, relativePath))),
  );
}

/** Returns one "<API category> <reason code>" string per declared reason. */
function listApiReasons(privacyManifest) {
  return (privacyManifest.NSPrivacyAccessedAPITypes ?? []).flatMap((api) =>
    api.NSPrivacyAccessedAPITypeReasons.map((code) => `${api.NSPrivacyAccessedAPIType} ${code}`),
  );
}

before(() => {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(input, path.join(projectCopy, input), { recursive: true });
  }
  fs.symlinkSync(path.resolve('node_modules'), path.join(projectCopy, 'node_modules'), 'junction');
  execFileSync('npm', ['run', 'expo', '--', 'prebuild', '--no-install'], { cwd: projectCopy });
});

after(() => fs.rmSync(projectCopy, { recursive: true }));

test('the Android release build requests no permission', async () => {
  assert.deepEqual(await mergePermissions('release'), {});
});

test('the Android debug build requests INTERNET, which Metro requires', async () => {
  assert.ok(INTERNET in (await mergePermissions('debug')), `debug manifest lacks ${INTERNET}`);
});

test('Android backup is disabled', async () => {
  const attributes = await readApplicationAttributes();
  assert.equal(attributes['android:allowBackup'], 'false');
});

test('Info.plist has no usage description', () => {
  const keys = Object.keys(readPlist(path.join(iosDirectory, 'Info.plist')));
  const usageKeys = keys.filter((key) => key.includes('UsageDescription'));
  assert.deepEqual(usageKeys, []);
});

test('the iOS privacy manifest declares no tracking', () => {
  const { NSPrivacyTracking, NSPrivacyTrackingDomains } = readAppPrivacyManifest();
  assert.equal(NSPrivacyTracking, false);
  assert.deepEqual(NSPrivacyTrackingDomains, []);
});

test('the iOS privacy manifest declares no collected data', () => {
  assert.deepEqual(readAppPrivacyManifest().NSPrivacyCollectedDataTypes, []);
});

test('no iOS library declares tracking or collected data', () => {
  const collectingManifests = readLibraryPrivacyManifests().filter(
    (manifest) => manifest.NSPrivacyTracking || manifest.NSPrivacyCollectedDataTypes?.length > 0,
  );
  assert.deepEqual(collectingManifests, []);
});

test('the iOS privacy manifest lists the required-reason APIs of the libraries', () => {
  const expectedReasons = readLibraryPrivacyManifests().flatMap(listApiReasons);
  assert.deepEqual(new Set(listApiReasons(readAppPrivacyManifest())), new Set(expectedReasons));
});
