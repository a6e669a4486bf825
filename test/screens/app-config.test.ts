import { execFileSync } from 'node:child_process';

/** Runs every config plugin, and returns the native files that a build would be given. */
function introspectConfig(environment: Record<string, string> = {}) {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment };
  const config = JSON.parse(execFileSync(process.execPath, args, { env, encoding: 'utf8' }));
  const { ios, android } = config._internal.modResults;
  return { extra: config.extra, infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
}

const { extra, infoPlist, manifest } = introspectConfig({
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_MAPS_IOS_API_KEY: '',
});

test('iOS asks only for the camera, photos and foreground location, and says why', () => {
  const usageEntries = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(usageEntries)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('badge photo'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('badge photo'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('find instructors'),
  });
});

test('the Android app manifest has no microphone, overlay or background location permission', () => {
  const permissions: { $: Record<string, string> }[] = manifest['uses-permission'];
  const names = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  expect(names.sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.INTERNET',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.VIBRATE',
    // expo-image-picker's camera requires this before Android 10.
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS allows plain HTTP on the local network only', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('both platforms open kerbside:// links', () => {
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('kerbside');
  expect(manifest.application[0].activity[0]['intent-filter']).toContainEqual(
    expect.objectContaining({ data: [{ $: { 'android:scheme': 'kerbside' } }] }),
  );
});

test('a maps key from the environment enables the map on its own platform only', () => {
  expect(extra.hasGoogleMapsKey).toEqual({ android: true, ios: false });
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
  });
});
