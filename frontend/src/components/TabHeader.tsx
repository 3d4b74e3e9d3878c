import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { DisplayText } from './DisplayText';

/** `children` is the action at the right. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.header}>
      <DisplayText role="heading" style={styles.title}>
        {title}
      </DisplayText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  title: { flexShrink: 1, textTransform: 'uppercase' },
});
