import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Written by app.config.ts, which validates the build's environment. */
interface BuildSettings {
  apiUrl?: string;
  platformsWithMapsKey?: string[];
}

const buildSettings: BuildSettings = Constants.expoConfig?.extra ?? {};

export const API_URL = buildSettings.apiUrl ?? '';
export const HAS_MAPS_KEY = buildSettings.platformsWithMapsKey?.includes(Platform.OS) ?? false;
export const APP_VERSION = Constants.expoConfig?.version ?? '';
export const APP_NAME = 'Lookabout';
export const DEEP_LINK_PREFIX = 'lookabout://';
export const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
