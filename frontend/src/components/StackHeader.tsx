import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { OfflinePill } from './OfflinePill';

export function StackHeader({ title }: { title?: string }): ReactElement {
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      <OfflinePill />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
});
