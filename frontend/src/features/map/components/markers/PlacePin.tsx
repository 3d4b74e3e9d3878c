import { CATEGORY_ICON_COLOR, type CategoryNode } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { applyOpacity, createHardShadow, OVERLAY_COLORS, SHAPE, SPACING } from '@/constants/theme';
import { CategoryIcon } from '@/features/places';
import { createStylesHook } from '@/hooks/create-styles-hook';

const ICON_SIZES = { idle: 30, selected: 44 };

interface PlacePinProps {
  appearance: Pick<CategoryNode, 'icon' | 'color'>;
  isSelected: boolean;
  /** Number of further places that this pin stands for. */
  otherPlaceCount: number;
}

/** The badge takes the upper right corner of the marker's square. */
export function PlacePin({ appearance, isSelected, otherPlaceCount }: PlacePinProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <CategoryIcon
        category={appearance}
        size={isSelected ? ICON_SIZES.selected : ICON_SIZES.idle}
        style={isSelected ? styles.selectedPin : styles.pin}
      />
      {otherPlaceCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="microStrong" allowFontScaling={false} style={styles.badgeText}>
            {`+${otherPlaceCount}`}
          </AppText>
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  pin: {
    borderWidth: SHAPE.borderWidth,
    borderColor: CATEGORY_ICON_COLOR,
    borderRadius: SPACING.sm,
    boxShadow: `2px 2px 0 ${applyOpacity(OVERLAY_COLORS.scrim, 0.35)}`,
  },
  selectedPin: {
    ...createHardShadow(colors.emphasisShadow),
    borderWidth: SHAPE.borderWidth,
    borderColor: OVERLAY_COLORS.text,
    borderRadius: SPACING.sm,
  },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: SPACING.sm,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  badgeText: { color: colors.primary, fontSize: 11, lineHeight: 14 },
}));
