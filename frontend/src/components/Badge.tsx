import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, OPACITY, SHAPE, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { AppText } from './AppText';

export type BadgeTone = 'success' | 'warning' | 'error' | 'textSecondary';

export function Badge({ label, tone }: { label: string; tone: BadgeTone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(colors[tone], OPACITY.tint) }]}>
      <AppText variant="microStrong" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs / 2,
    borderRadius: SHAPE.smallRadius,
  },
});
