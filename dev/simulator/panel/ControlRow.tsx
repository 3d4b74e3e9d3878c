import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/theme';

const ROW_HEIGHT = 40;
const LABEL_WIDTH = 76;

export function ControlRow({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { width: LABEL_WIDTH },
});
