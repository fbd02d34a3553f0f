import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';

import { listLinkedPackages } from '../../scripts/assets/linkedPackages';
import { listFiles } from '../../scripts/assets/projectFiles';
import { listLibraryManifests, mergePermissions } from './androidPermissions';
import { readApiReasons, readPropertyList } from './iosPropertyLists';
import { runPrebuild } from './prebuild';

const APP_NAME = 'しかくどうぶつ';

/** The permissions that linked packages request. Every other package requests none. */
const REVIEWED_LIBRARY_PERMISSIONS: Record<string, string[]> = {
  'expo-file-system': [
    'android.permission.INTERNET',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
  'expo-haptics': ['android.permission.VIBRATE'],
  'react-native': ['android.permission.SYSTEM_ALERT_WINDOW'],
};

const ANDROID_BACKUP_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

let projectDirectory: string;

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'shikaku-prebuild-'));
  runPrebuild(projectDirectory);
});

afterAll(() => {
  rmSync(projectDirectory, { recursive: true, force: true });
});

describe('the Android project', () => {
  const libraries = listLibraryManifests();

  function resolveSourcePath(...segments: string[]): string {
    return path.join(projectDirectory, 'android/app/src', ...segments);
  }

  function listBuildPermissions(buildType: 'debug' | 'release'): Promise<string[]> {
    return mergePermissions([
      ...libraries.flatMap(({ manifestPaths }) => manifestPaths),
      resolveSourcePath('main', 'AndroidManifest.xml'),
      resolveSourcePath(buildType, 'AndroidManifest.xml'),
    ]);
  }

  async function readApplicationElement() {
    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
      resolveSourcePath('main', 'AndroidManifest.xml'),
    );
    return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  }

  function readResource(resourcePath: string) {
    return XML.readXMLAsync({ path: resolveSourcePath('main/res', resourcePath) });
  }

  test('requests no permission in a release build', async () => {
    expect(await listBuildPermissions('release')).toEqual([]);
  });

  test('requests INTERNET in a debug build, for Metro', async () => {
    expect(await listBuildPermissions('debug')).toContain('android.permission.INTERNET');
  });

  test('links no package without a readable manifest', () => {
    expect(libraries.filter(({ manifestPaths }) => manifestPaths.length === 0)).toEqual([]);
  });

  test.each(libraries)(
    'gets only reviewed permissions from $name',
    async ({ name, manifestPaths }) => {
      expect(await mergePermissions(manifestPaths)).toEqual(
        REVIEWED_LIBRARY_PERMISSIONS[name] ?? [],
      );
    },
  );

  test('disables backup', async () => {
    const application = await readApplicationElement();

    expect(application.$['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all data from %s', async (transport) => {
    const application = await readApplicationElement();
    const rules = await readResource('xml/data_extraction_rules.xml');

    expect(application.$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
    expect(rules).toHaveProperty(
      ['data-extraction-rules', transport],
      [{ exclude: ANDROID_BACKUP_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) }],
    );
  });

  test('disables the updates service', async () => {
    const application = await readApplicationElement();

    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  test(`is named ${APP_NAME}`, async () => {
    const application = await readApplicationElement();
    const strings = await readResource('values/strings.xml');

    expect(application.$['android:label']).toBe('@string/app_name');
    expect(strings).toHaveProperty(
      'resources.string',
      expect.arrayContaining([{ $: { name: 'app_name' }, _: APP_NAME }]),
    );
  });

  test('declares Japanese as its only language', async () => {
    const application = await readApplicationElement();
    const locales = await readResource('xml/locales_config.xml');

    expect(application.$['android:localeConfig']).toBe('@xml/locales_config');
    expect(locales).toHaveProperty('locale-config.locale', [{ $: { 'android:name': 'ja' } }]);
  });
});

describe('the iOS project', () => {
  function resolveSourcePath(filePath: string): string {
    return path.join(IOSConfig.Paths.getSourceRoot(projectDirectory), filePath);
  }

  function readAppPropertyList(filePath: string) {
    return readPropertyList(resolveSourcePath(filePath));
  }

  test('declares no tracking', () => {
    expect(readAppPropertyList('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  test('declares no collected data', () => {
    expect(readAppPropertyList('PrivacyInfo.xcprivacy').NSPrivacyCollectedDataTypes).toEqual([]);
  });

  describe('and the privacy manifests of its linked packages', () => {
    const manifestPaths = listLinkedPackages('ios').flatMap(({ directory }) =>
      listFiles(directory, '.xcprivacy'),
    );

    test('declare the same required-reason APIs', () => {
      const appReasons = readApiReasons(resolveSourcePath('PrivacyInfo.xcprivacy'));

      expect(new Set(appReasons)).toEqual(new Set(manifestPaths.flatMap(readApiReasons)));
    });

    test('agree that there is no tracking', () => {
      expect(
        manifestPaths.filter((filePath) => readPropertyList(filePath).NSPrivacyTracking),
      ).toEqual([]);
    });

    test('agree that no data is collected', () => {
      const collectedDataTypes = manifestPaths.flatMap(
        (filePath) => readPropertyList(filePath).NSPrivacyCollectedDataTypes ?? [],
      );

      expect(collectedDataTypes).toEqual([]);
    });
  });

  test('has no usage description for a permission prompt', () => {
    const keys = Object.keys(readAppPropertyList('Info.plist'));

    expect(keys.filter((key) => key.includes('UsageDescription'))).toEqual([]);
  });

  test('has no entitlement, such as iCloud or push notifications', () => {
    const entitlementPaths = listFiles(path.join(projectDirectory, 'ios'), '.entitlements');

    expect(entitlementPaths.map(readPropertyList)).toEqual([{}]);
  });

  test('excludes the stored records from backup', () => {
    expect(readAppPropertyList('Info.plist').RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('disables the updates service', () => {
    expect(readAppPropertyList('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
  });

  test(`is named ${APP_NAME}`, () => {
    expect(readAppPropertyList('Info.plist')).toMatchObject({
      CFBundleDisplayName: APP_NAME,
      CFBundleName: APP_NAME,
    });
  });

  test('declares Japanese as its only language', () => {
    expect(readAppPropertyList('Info.plist')).toMatchObject({
      CFBundleDevelopmentRegion: 'ja',
      CFBundleLocalizations: ['ja'],
    });
  });
});
