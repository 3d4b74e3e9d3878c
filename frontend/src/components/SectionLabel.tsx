import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { DottedRule } from './DottedRule';

export function SectionLabel({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <View style={styles.label}>
      <AppText role="heading" variant="captionStrong" color="primary" style={styles.title}>
        {title}
      </AppText>
      <DottedRule style={styles.rule} />
      {detail !== undefined && (
        <AppText variant="captionStrong" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 1 },
  rule: { flex: 1 },
});
