import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

/** A pushed screen with a back button and scrolling content that stays above the keyboard. */
export function StackScreen({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <StackHeader title={title} />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
        >
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
});
