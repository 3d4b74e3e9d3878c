import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createOutlineStyle,
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SHAPE,
  SPACING,
} from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SEGMENT_HEIGHT = 28;

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  control: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  track: {
    ...createOutlineStyle(colors),
    position: 'absolute',
    left: 0,
    right: 0,
    top: SPACING.xs,
    bottom: SPACING.xs,
  },
  touchTarget: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  segment: {
    height: SEGMENT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: SHAPE.smallRadius,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
