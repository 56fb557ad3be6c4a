import { execFileSync } from 'node:child_process';

import packageJson from '../../../package.json';

/** Runs the config plugins in memory, as a native build runs them. */
function introspectConfig(appVariant: string) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, APP_VARIANT: appVariant, EXPO_NO_TELEMETRY: '1' } },
  );
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const permissions = manifest['uses-permission'].map(({ $ }) => ({
    name: $['android:name'].replace('android.permission.', ''),
    isRemoved: $['tools:node'] === 'remove',
  }));

  return {
    version: config.version,
    application: manifest.application[0],
    infoPlist: ios.infoPlist,
    expoPlist: ios.expoPlist,
    requestedPermissions: permissions.filter((item) => !item.isRemoved).map(({ name }) => name),
    removedPermissions: permissions.filter((item) => item.isRemoved).map(({ name }) => name),
  };
}

describe('release configuration', () => {
  let release;

  beforeAll(() => {
    release = introspectConfig('production');
  });

  test.each(['INTERNET', 'CAMERA', 'RECORD_AUDIO', 'WRITE_SETTINGS', 'SYSTEM_ALERT_WINDOW'])(
    'removes %s from the merged Android manifest',
    (permission) => {
      expect(release.removedPermissions).toContain(permission);
    },
  );

  test('requests only vibration and photo storage on Android', () => {
    expect(new Set(release.requestedPermissions)).toEqual(
      new Set(['VIBRATE', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']),
    );
  });

  test('requests only the photo library on iOS', () => {
    const usageKeys = Object.keys(release.infoPlist).filter((key) => /UsageDescription$/.test(key));

    expect(usageKeys).toEqual(['NSPhotoLibraryUsageDescription']);
  });

  test('explains that the photo library is for the logo', () => {
    expect(release.infoPlist.NSPhotoLibraryUsageDescription).toContain('logo');
  });

  test('disables Android cloud backup', () => {
    expect(release.application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('disables over-the-air updates on Android', () => {
    expect(release.application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  test('disables over-the-air updates on iOS', () => {
    expect(release.expoPlist.EXUpdatesEnabled).toBe(false);
  });

  test('depends on no update or analytics service', () => {
    const servicePattern = /updates|insights|observe|analytics|sentry|firebase|amplitude|posthog/;

    expect(Object.keys(packageJson.dependencies).join()).not.toMatch(servicePattern);
  });

  test('follows the system light or dark appearance', () => {
    expect(release.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('has the version of package.json', () => {
    expect(release.version).toBe(packageJson.version);
  });
});

test('a development build keeps INTERNET to reach Metro', () => {
  expect(introspectConfig('development').requestedPermissions).toContain('INTERNET');
});
