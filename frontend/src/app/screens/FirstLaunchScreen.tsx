import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { DisplayText } from '@/components/DisplayText';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { APP_NAME } from '@/constants/config';
import { SPACING } from '@/constants/theme';
import { FirstSyncStatus } from '@/features/sync';

const LOGO_SIZE = 108;
const WORDMARK_FONT_SIZE = 58;
const MAX_TAGLINE_WIDTH = 256;

export function FirstLaunchScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Screen hasBackdrop>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
      >
        <View style={styles.brand}>
          <Logo size={LOGO_SIZE} />
          <DisplayText role="heading" allowFontScaling={false} style={styles.wordmark}>
            {APP_NAME}
          </DisplayText>
          <AppText style={styles.tagline}>{t('sync.tagline')}</AppText>
        </View>
        <FirstSyncStatus />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xxl, padding: SPACING.xl },
  brand: { alignItems: 'center', gap: SPACING.sm },
  wordmark: {
    marginTop: SPACING.md,
    fontSize: WORDMARK_FONT_SIZE,
    lineHeight: WORDMARK_FONT_SIZE + SPACING.sm,
    textTransform: 'uppercase',
  },
  tagline: { maxWidth: MAX_TAGLINE_WIDTH, textAlign: 'center' },
});
