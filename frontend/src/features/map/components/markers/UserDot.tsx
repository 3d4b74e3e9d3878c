import type { ReactElement } from 'react';
import { View } from 'react-native';
import { applyOpacity, OPACITY, OVERLAY_COLORS } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';

const DOT_DIAMETER = 22;
/** The dot with its outline. */
export const USER_DOT_SIZE = DOT_DIAMETER + 2;
export const USER_HALO_SIZE = 96;

export function UserDot(): ReactElement {
  return <View style={useStyles().dot} />;
}

/** Surrounds the dot while the position is approximate. */
export function UserHalo(): ReactElement {
  return <View style={useStyles().halo} />;
}

const useStyles = createStylesHook((colors) => ({
  dot: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderRadius: DOT_DIAMETER / 2,
    boxShadow: `0 0 0 1px ${applyOpacity(OVERLAY_COLORS.scrim, OPACITY.disabled)}`,
    borderWidth: 3,
    borderColor: OVERLAY_COLORS.text,
    backgroundColor: colors.primary,
  },
  halo: {
    width: USER_HALO_SIZE,
    height: USER_HALO_SIZE,
    borderRadius: USER_HALO_SIZE / 2,
    borderWidth: 1,
    borderColor: applyOpacity(colors.primary, OPACITY.disabled),
    backgroundColor: applyOpacity(colors.primary, OPACITY.tint),
  },
}));
