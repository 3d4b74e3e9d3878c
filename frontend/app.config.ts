import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';
import englishLocale from './assets/locales/en.json';
import packageJson from './package.json';

/** Each upload to a store needs a higher number. */
const BUILD_NUMBER = 1;
const LANGUAGES = ['en', 'de', 'fr'];
const BACKGROUND_COLORS = { dark: '#0a0f1e', light: '#f4f5f8' };
const PERMISSION_TEXTS = englishLocale.ios;

/** The identifiers differ, so that both variants install on one phone. */
const VARIANTS = {
  development: { name: 'Lookabout Dev', identifier: 'app.lookabout.guide.dev' },
  production: { name: 'Lookabout', identifier: 'app.lookabout.guide' },
};

/** Declared by Expo's template or by a library, and not used by the app. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const mapsKeySchema = z.string('must be set for a production build');
const environmentSchema = z.discriminatedUnion(
  'APP_VARIANT',
  [
    z.object({
      APP_VARIANT: z.literal('development'),
      EXPO_PUBLIC_API_URL: z
        .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
        .default('http://127.0.0.1:3000'),
      GOOGLE_MAPS_IOS_API_KEY: mapsKeySchema.optional(),
      GOOGLE_MAPS_ANDROID_API_KEY: mapsKeySchema.optional(),
    }),
    z.object({
      APP_VARIANT: z.literal('production'),
      EXPO_PUBLIC_API_URL: z.url({
        protocol: /^https$/,
        error: 'must be an https:// URL for a production build',
      }),
      GOOGLE_MAPS_IOS_API_KEY: mapsKeySchema,
      GOOGLE_MAPS_ANDROID_API_KEY: mapsKeySchema,
    }),
  ],
  'must be "development" or "production"',
);
type BuildEnvironment = z.infer<typeof environmentSchema>;

function parseEnvironment(): BuildEnvironment {
  const setVariables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const result = environmentSchema.safeParse({ APP_VARIANT: 'production', ...setVariables });
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`);
  throw new Error([...lines, 'See frontend/.env.example.'].join('\n'));
}

function getPlugins(environment: BuildEnvironment): ExpoConfig['plugins'] {
  const isDevelopment = environment.APP_VARIANT === 'development';
  return [
    'expo-background-task',
    ['expo-build-properties', { android: { usesCleartextTraffic: isDevelopment } }],
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXTS.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-sensors', { motionPermission: PERMISSION_TEXTS.NSMotionUsageDescription }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: './assets/splash-dark.png', backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: environment.GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
    './plugins/with-backup-exclusion',
    './plugins/with-optional-hardware',
  ];
}

export default function createAppConfig(): ExpoConfig {
  const environment = parseEnvironment();
  const { name, identifier } = VARIANTS[environment.APP_VARIANT];
  return {
    name,
    slug: 'lookabout',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    scheme: 'lookabout',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: Object.fromEntries(LANGUAGES.map((code) => [code, `./assets/locales/${code}.json`])),
    ios: {
      bundleIdentifier: identifier,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: environment.APP_VARIANT === 'development',
        },
      },
    },
    android: {
      package: identifier,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: BACKGROUND_COLORS.dark,
      },
      // Without this permission, expo-sensors samples at about 5 Hz from Android 12 on.
      permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: getPlugins(environment),
    extra: {
      apiUrl: new URL(environment.EXPO_PUBLIC_API_URL).origin,
      platformsWithMapsKey: [
        ...(environment.GOOGLE_MAPS_IOS_API_KEY ? ['ios'] : []),
        ...(environment.GOOGLE_MAPS_ANDROID_API_KEY ? ['android'] : []),
      ],
    },
  };
}
