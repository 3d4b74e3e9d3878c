import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/hooks/create-styles-hook';

const SEGMENT_COUNT = 20;
const SEGMENT_GAP = 3;
const COMPACT_HEIGHT = 6;

interface SegmentedProgressBarProps {
  label: string;
  percent: number;
  height?: number;
}

export function SegmentedProgressBar({
  label,
  percent,
  height = COMPACT_HEIGHT,
}: SegmentedProgressBarProps): ReactElement {
  const styles = useStyles();
  const filledCount = Math.ceil((percent * SEGMENT_COUNT) / 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { height }]}
    >
      {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
        <View key={index} style={[styles.segment, index < filledCount && styles.filledSegment]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', gap: SEGMENT_GAP },
  segment: { flex: 1, backgroundColor: colors.border },
  filledSegment: { backgroundColor: colors.primary },
}));
