import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { OfflinePill } from '@/components/OfflinePill';
import { MAX_COMPACT_FONT_SCALE, SPACING } from '@/constants/theme';
import { ApproximatePositionPill } from '@/features/location';

/** The row count and status pills of a list. `children` is its sort control. */
export function ListToolbar({
  countLabel,
  children,
}: PropsWithChildren<{ countLabel: string }>): ReactElement {
  return (
    <View style={styles.toolbar}>
      <View style={styles.status}>
        <AppText
          variant="small"
          color="textSecondary"
          aria-live="polite"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {countLabel}
        </AppText>
        <OfflinePill />
        <ApproximatePositionPill />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
