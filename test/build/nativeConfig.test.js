/** Asserts on the native configuration that app.json and the config plugins generate. */
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors.js';
import { PROJECT_ROOT, runExpo } from '../support/expoCli.js';

const config = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']));
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

const readProjectFile = (path) => readFileSync(join(PROJECT_ROOT, path), 'utf8');

const findCaptures = (text, pattern) => [...text.matchAll(pattern)].map(([, capture]) => capture);

const getAndroidName = (element) => element.$['android:name'];

/** Returns the permissions that Gradle merges in from the dependencies' own manifests. */
function listLibraryPermissions() {
  const { dependencies } = JSON.parse(readProjectFile('package.json'));
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(join(PROJECT_ROOT, path)))
    .flatMap((path) =>
      findCaptures(readProjectFile(path), /<uses-permission[^>]*android:name="([^"]+)"/g),
    );
}

describe('Android', () => {
  test('declares the widget provider', () => {
    const receiver = application.receiver.find(
      (element) => getAndroidName(element) === '.widget.Today',
    );
    const actions = receiver['intent-filter'].flatMap(({ action }) => action.map(getAndroidName));
    assert.ok(actions.includes('android.appwidget.action.APPWIDGET_UPDATE'));
    assert.equal(getAndroidName(receiver['meta-data']), 'android.appwidget.provider');
  });

  test('requests only the permissions that the app uses', () => {
    const declarations = manifest['uses-permission'];
    const removed = declarations
      .filter(({ $ }) => $['tools:node'] === 'remove')
      .map(getAndroidName);
    const merged = new Set([...declarations.map(getAndroidName), ...listLibraryPermissions()]);

    assert.deepEqual([...merged].filter((name) => !removed.includes(name)).sort(), [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED', // Restores alarms after a reboot.
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE', // The camera needs it up to Android 9.
    ]);
  });

  for (const attribute of ['android:fullBackupContent', 'android:dataExtractionRules']) {
    test(`${attribute} includes the database and the photos but not the secure store`, () => {
      const resourceName = application.$[attribute].replace('@xml/', '');
      const rules = readProjectFile(`plugins/backupRules/${resourceName}.xml`);
      const includedPaths = new Set(findCaptures(rules, /<include [^>]*path="([^"]+)"/g));

      assert.equal(application.$['android:allowBackup'], 'true');
      assert.deepEqual(includedPaths, new Set(['RKStorage', 'RKStorage-wal', 'photos']));
    });
  }

  test('raises the AsyncStorage limit to 200 MB', () => {
    const property = android.gradleProperties.find(
      ({ key }) => key === 'AsyncStorage_db_size_in_MB',
    );
    assert.equal(property.value, '200');
  });

  test('uses the theme’s accent colors in native dialogs', () => {
    const findAccent = (elements) => elements.find(({ $ }) => $.name === 'colorAccent')._;
    const appTheme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');

    assert.equal(findAccent(appTheme.item), '@color/colorAccent');
    assert.equal(findAccent(android.colors.resources.color), LIGHT_COLORS.accent);
    assert.equal(findAccent(android.colorsNight.resources.color), DARK_COLORS.accent);
  });

  test('handles the hearthday URL scheme', () => {
    const intentData = application.activity[0]['intent-filter'].flatMap(({ data }) => data ?? []);
    assert.deepEqual(intentData, [{ $: { 'android:scheme': 'hearthday' } }]);
  });
});

describe('iOS', () => {
  test('includes AsyncStorage in device backups', () => {
    assert.equal(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  });

  test('has usage descriptions only for the camera and the photo library', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(keys.sort(), ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  test('handles the hearthday URL scheme', () => {
    assert.ok(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('hearthday'));
  });
});
