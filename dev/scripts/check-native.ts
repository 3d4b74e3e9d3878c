// Checks the production variant as far as that is possible without Xcode and the Android SDK.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { OUTPUT_DIRECTORY } from '../paths';
import { assertReleaseSources } from './bundle-sources';
import { runExpo } from './expo-cli';

const EXPORT_DIRECTORY = join(OUTPUT_DIRECTORY, 'native');
const BUILD_ENVIRONMENT = {
  APP_VARIANT: 'production',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_API_URL: 'https://guide.example',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
};
/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // expo-dev-client adds this key, and a build phase that removes it from a release build.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.CAMERA',
  'android.permission.HIGH_SAMPLING_RATE_SENSORS',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];

interface IntrospectedConfig {
  _internal: {
    modResults: { ios: { infoPlist: InfoPlist }; android: { manifest: AndroidManifest } };
  };
}

function runProductionCommand(args: string[]): Promise<string> {
  return runExpo({ workspace: 'frontend', args, environment: BUILD_ENVIRONMENT });
}

function checkInfoPlist(infoPlist: InfoPlist): void {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.equal(infoPlist.GMSApiKey, BUILD_ENVIRONMENT.GOOGLE_MAPS_IOS_API_KEY);
  assert.deepEqual(infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
  console.log('Info.plist: expected permissions, Maps key, HTTPS only');
}

function checkAndroidManifest({ manifest }: AndroidManifest): void {
  const permissions = (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);

  const [application] = manifest.application ?? [];
  const mapsKeyEntry = application['meta-data']?.find(
    ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
  );
  assert.equal(mapsKeyEntry?.$['android:value'], BUILD_ENVIRONMENT.GOOGLE_MAPS_ANDROID_API_KEY);
  assert.equal(application.$['android:usesCleartextTraffic'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  console.log('AndroidManifest.xml: expected permissions, Maps key, HTTPS only, backup rules');
}

async function checkBundle(platform: 'ios' | 'android'): Promise<void> {
  const bundleDirectory = join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  const [sourceMapName] = (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'));
  const sourceMapJson = await readFile(join(bundleDirectory, sourceMapName), 'utf8');
  const { sources } = JSON.parse(sourceMapJson) as { sources: string[] };

  assertReleaseSources(platform, sources);
  console.log(`${platform} bundle: ${sources.length} modules, none from dev/ or test/`);
}

const configJson = await runProductionCommand(['config', '--type', 'introspect', '--json']);
const { ios, android } = (JSON.parse(configJson) as IntrospectedConfig)._internal.modResults;
checkInfoPlist(ios.infoPlist);
checkAndroidManifest(android.manifest);

await runProductionCommand([
  'export',
  '--source-maps',
  `--output-dir=${EXPORT_DIRECTORY}`,
  ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
]);
await checkBundle('ios');
await checkBundle('android');
