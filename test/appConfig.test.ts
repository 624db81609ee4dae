import { execFileSync } from 'node:child_process';

import functionsManifest from '../functions/package.json';
import rootManifest from '../package.json';

describe('the native configuration after all config plugins', () => {
  let ios;
  let android;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      {
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
    );
    ({ ios, android } = JSON.parse(output)._internal.modResults);
  });

  test('asks on iOS only for the camera, the photo library and foreground location', () => {
    expect(
      Object.keys(ios.infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('removes background location on Android', () => {
    expect(android.manifest.manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'android.permission.ACCESS_BACKGROUND_LOCATION', 'tools:node': 'remove' },
    });
  });

  test('raises the size of AsyncStorage on Android', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '1024',
    });
  });
});

test('the functions deploy with the package versions that the tests use', () => {
  expect({ ...rootManifest.dependencies, ...rootManifest.devDependencies }).toMatchObject(
    functionsManifest.dependencies,
  );
});
