export const THEME_NAMES = ['dark', 'light'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export interface ThemeColors {
  background: string;
  surface: string;
  border: string;
  text: string;
  textSecondary: string;
  primary: string;
  onPrimary: string;
  emphasisShadow: string;
  cardShadow: string;
  success: string;
  warning: string;
  error: string;
}

export const THEME_COLORS: Record<ThemeName, ThemeColors> = {
  dark: {
    background: '#0a0f1e',
    surface: '#111827',
    border: '#1e3a5f',
    text: '#e8f0fe',
    textSecondary: '#93a9c8',
    primary: '#1cf0ff',
    onPrimary: '#0a0f1e',
    emphasisShadow: '#ff0062',
    cardShadow: '#00000099',
    success: '#3effa0',
    warning: '#ffd000',
    error: '#ff7aa8',
  },
  light: {
    background: '#f4f5f8',
    surface: '#ffffff',
    border: '#d3d9e6',
    text: '#0a0f1e',
    textSecondary: '#55627a',
    primary: '#002fa7',
    onPrimary: '#ffffff',
    emphasisShadow: '#ff5c9a',
    cardShadow: '#d3d9e6',
    success: '#00714a',
    warning: '#8a5a00',
    error: '#c00048',
  },
};

export interface MapColors {
  land: string;
  water: string;
  green: string;
  building: string;
  road: string;
  path: string;
  label: string;
}

export const MAP_COLORS: Record<ThemeName, MapColors> = {
  dark: {
    land: '#0b1120',
    water: '#103a5e',
    green: '#12302a',
    building: '#17263f',
    road: '#34527d',
    path: '#2a4266',
    label: '#9db4d4',
  },
  light: {
    land: '#f3f1ec',
    water: '#a9d6f2',
    green: '#cfe7c4',
    building: '#dfdad0',
    road: '#ffffff',
    path: '#c9c2b4',
    label: '#556070',
  },
};

export const CATEGORY_COLORS = {
  sights: '#ffd000',
  food: '#ff8a4c',
  retail: '#ff7ab8',
  facilities: '#3effa0',
  infrastructure: '#6cb6ff',
  trade: '#b79bff',
} as const;

/** Colour of a top-level category that the operator added. */
export const CUSTOM_CATEGORY_COLOR = '#c5d3e8';
export const CATEGORY_ICON_COLOR = '#0a0f1e';
export const FALLBACK_CATEGORY_ICON = 'map-marker';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const SHAPE = { borderWidth: 2, radius: 6, smallRadius: 4, shadowOffset: 3 } as const;
export const FONT_SIZES = {
  display: 42,
  title: 27,
  heading: 20,
  body: 16,
  small: 14,
  caption: 13,
  micro: 12,
} as const;
