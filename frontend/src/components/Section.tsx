import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { SectionLabel } from './SectionLabel';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
