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
    <View>
      <View style={styles.sortLine}>
        <AppText
          variant="small"
          color="textSecondary"
          aria-live="polite"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.count}
        >
          {countLabel}
        </AppText>
        {children}
      </View>
      <View style={styles.pills}>
        <OfflinePill />
        <ApproximatePositionPill />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sortLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  count: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xs },
});
