import {
  FONT_SIZES,
  SHAPE,
  SPACING,
  THEME_COLORS,
  type ThemeColors,
  type ThemeName,
} from '@lookabout/domain';
import type { TextStyle, ViewStyle } from 'react-native';

export { SHAPE, SPACING };

export interface Theme {
  name: ThemeName;
  colors: ThemeColors;
}

export const THEMES: Record<ThemeName, Theme> = {
  dark: { name: 'dark', colors: THEME_COLORS.dark },
  light: { name: 'light', colors: THEME_COLORS.light },
};

/** Colours that lie over photos or dim a screen, equal in both themes. */
export const OVERLAY_COLORS = { scrim: '#05080f', text: '#ffffff' } as const;
export const DESTRUCTIVE_COLORS = { background: '#d1004f', text: '#ffffff' } as const;

export const SCREEN_MARGIN = SPACING.lg;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const MOTION_DURATION_MS = 200;
export const OPACITY = { tint: 0.12, disabled: 0.45, pressed: 0.65, scrim: 0.7 } as const;
export const ICON_SIZES = { small: 18, medium: 22, large: 26, hero: 60 } as const;

export const FONTS = {
  display: 'Jersey25_400Regular',
  regular: 'SpaceGrotesk_400Regular',
  medium: 'SpaceGrotesk_500Medium',
  bold: 'SpaceGrotesk_700Bold',
} as const;

export const TEXT_STYLES = {
  display: {
    fontFamily: FONTS.display,
    fontSize: FONT_SIZES.display,
    lineHeight: 48,
    letterSpacing: 1,
  },
  title: { fontFamily: FONTS.bold, fontSize: FONT_SIZES.title, lineHeight: 33 },
  heading: { fontFamily: FONTS.bold, fontSize: FONT_SIZES.heading, lineHeight: 26 },
  body: { fontFamily: FONTS.regular, fontSize: FONT_SIZES.body, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: FONT_SIZES.body, lineHeight: 21 },
  small: { fontFamily: FONTS.regular, fontSize: FONT_SIZES.small, lineHeight: 20 },
  smallStrong: { fontFamily: FONTS.bold, fontSize: FONT_SIZES.small, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: FONT_SIZES.caption, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: FONT_SIZES.caption, lineHeight: 18 },
  micro: { fontFamily: FONTS.medium, fontSize: FONT_SIZES.micro, lineHeight: 16 },
  microStrong: { fontFamily: FONTS.bold, fontSize: FONT_SIZES.micro, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

/** Text scale limit for labels in containers that cannot grow, such as tabs, pins and titles. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

/** `hexColor` is "#rrggbb"; `opacity` is in [0, 1]. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}

export function createHardShadow(color: string): ViewStyle {
  return { boxShadow: `${SHAPE.shadowOffset}px ${SHAPE.shadowOffset}px 0 ${color}` };
}

export function createTextShadow(color: string, offset = 2): TextStyle {
  // Android draws no text shadow at radius 0.
  return {
    textShadowColor: color,
    textShadowOffset: { width: offset, height: offset },
    textShadowRadius: 0.1,
  };
}

export function createOutlineStyle(colors: ThemeColors): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: SHAPE.borderWidth,
    borderRadius: SHAPE.radius,
  };
}

export function createCardStyle(colors: ThemeColors): ViewStyle {
  return { ...createOutlineStyle(colors), ...createHardShadow(colors.cardShadow) };
}
