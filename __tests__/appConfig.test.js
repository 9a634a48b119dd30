import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import packageJson from '../package.json';
import { darkColors, lightColors } from '../theme/colors';

function introspectConfig(mapKeys) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...mapKeys },
      encoding: 'utf8',
    },
  );
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, manifest, application: manifest.application[0], infoPlist: ios.infoPlist };
}

describe('without map keys', () => {
  const { config, manifest, application, infoPlist } = introspectConfig({
    GOOGLE_MAPS_ANDROID_API_KEY: '',
    GOOGLE_MAPS_IOS_API_KEY: '',
  });
  const usageKeys = Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

  test('Android requests only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('Android cloud backup is off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('Android sends Back to JavaScript', () => {
    expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  test('Android offers the app for JSON content', () => {
    const filterData = application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data);

    expect(filterData).toContainEqual({
      $: { 'android:scheme': 'content', 'android:mimeType': 'application/json' },
    });
  });

  test('iOS gives the app a copy of an opened JSON file', () => {
    expect(infoPlist).toMatchObject({
      CFBundleDocumentTypes: [{ LSItemContentTypes: ['public.json'] }],
      LSSupportsOpeningDocumentsInPlace: false,
    });
  });

  test('iOS declares no microphone or background location use', () => {
    expect(usageKeys).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('iOS uses our permission texts and not the defaults of the plugins', () => {
    expect(infoPlist).toMatchObject(config.locales.en.ios);
  });

  test('every iOS permission text has a Swedish translation', () => {
    expect(Object.keys(config.locales.sv.ios).sort()).toEqual(usageKeys);
  });

  test('iOS lists both languages', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'sv']);
  });

  test('the splash screens have the header colours', () => {
    const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');

    expect(splash).toMatchObject({
      backgroundColor: lightColors.header,
      dark: { backgroundColor: darkColors.header },
    });
  });

  test('the app is told that it has no key', () => {
    expect(config.extra.hasGoogleMapsKey).toEqual({ android: false, ios: false });
  });
});

test('map keys from the environment reach both native projects', () => {
  const { config, application, infoPlist } = introspectConfig({
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
    GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  });

  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
  });
  expect(infoPlist.GMSApiKey).toBe('ios-key');
  expect(config.extra.hasGoogleMapsKey).toEqual({ android: true, ios: true });
});

test('iOS builds expo-image-picker from source that checks mediaTypes before live photos', () => {
  const source = readFileSync('node_modules/expo-image-picker/ios/MediaHandler.swift', 'utf8');

  expect(source).toContain('if options.mediaTypes.contains(.livePhotos) && itemProvider');
  expect(packageJson.expo.autolinking.ios.buildFromSource).toContain('expo-image-picker');
});
