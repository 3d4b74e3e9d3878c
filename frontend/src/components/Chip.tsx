import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import {
  createOutlineStyle,
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING,
} from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { AppText } from './AppText';
import { ScrollToChipContext } from './ChipRow';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 38;

interface ChipProps {
  label: string;
  icon?: ReactNode;
  role?: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  role = 'checkbox',
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const scrollToChip = use(ScrollToChipContext);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  // The selection can come from another tab or an earlier launch, and must not filter unseen.
  useEffect(() => {
    if (isSelected && layout) scrollToChip?.(layout);
  }, [isSelected, layout, scrollToChip]);

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon}
        <AppText
          variant="smallStrong"
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    ...createOutlineStyle(colors),
    minWidth: MIN_TOUCH_SIZE,
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md - 2,
  },
  selectedChip: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
