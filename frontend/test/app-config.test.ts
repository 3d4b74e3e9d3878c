import { THEME_COLORS } from '@lookabout/domain';
import { DEEP_LINK_PREFIX } from '@/constants/config';
import { LANGUAGES } from '@/locales';
import createAppConfig from '../app.config';

const PRODUCTION_ENVIRONMENT = {
  APP_VARIANT: '',
  EXPO_PUBLIC_API_URL: 'https://guide.example',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
};

function buildConfig(overrides: Partial<typeof PRODUCTION_ENVIRONMENT> = {}) {
  Object.assign(process.env, PRODUCTION_ENVIRONMENT, overrides);
  return createAppConfig();
}

describe('app config', () => {
  it.each(['EXPO_PUBLIC_API_URL', 'GOOGLE_MAPS_IOS_API_KEY', 'GOOGLE_MAPS_ANDROID_API_KEY'])(
    'rejects a production build without %s',
    (name) => {
      expect(() => buildConfig({ [name]: '' })).toThrow(name);
    },
  );

  it('rejects a production build with an http:// API URL', () => {
    expect(() => buildConfig({ EXPO_PUBLIC_API_URL: 'http://guide.example' })).toThrow(
      'EXPO_PUBLIC_API_URL must be an https:// URL',
    );
  });

  it('rejects an unknown variant', () => {
    expect(() => buildConfig({ APP_VARIANT: 'staging' })).toThrow('APP_VARIANT must be');
  });

  it('removes a trailing slash from the API URL', () => {
    const { extra } = buildConfig({ EXPO_PUBLIC_API_URL: 'https://guide.example/' });

    expect(extra?.apiUrl).toBe('https://guide.example');
  });

  it('points a development build at the local backend by default', () => {
    const { extra } = buildConfig({ APP_VARIANT: 'development', EXPO_PUBLIC_API_URL: '' });

    expect(extra?.apiUrl).toBe('http://127.0.0.1:3000');
  });

  it('lists only the platforms that have a Maps key', () => {
    const { extra } = buildConfig({ APP_VARIANT: 'development', GOOGLE_MAPS_IOS_API_KEY: '' });

    expect(extra?.platformsWithMapsKey).toEqual(['android']);
  });

  it('allows cleartext HTTP in a development build', () => {
    const { ios, plugins } = buildConfig({ APP_VARIANT: 'development' });

    expect(ios?.infoPlist?.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
    expect(plugins).toContainEqual([
      'expo-build-properties',
      { android: { usesCleartextTraffic: true } },
    ]);
  });

  it("registers the scheme of the app's deep links", () => {
    expect(`${buildConfig().scheme}://`).toBe(DEEP_LINK_PREFIX);
  });

  it("has permission texts for each of the app's languages", () => {
    expect(Object.keys(buildConfig().locales ?? {})).toEqual(LANGUAGES);
  });

  it("gives the splash screen each theme's background", () => {
    expect(buildConfig().plugins).toContainEqual([
      'expo-splash-screen',
      expect.objectContaining({
        backgroundColor: THEME_COLORS.light.background,
        dark: expect.objectContaining({ backgroundColor: THEME_COLORS.dark.background }),
      }),
    ]);
  });
});
