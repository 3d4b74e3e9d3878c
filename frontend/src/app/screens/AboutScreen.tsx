import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { DisplayText } from '@/components/DisplayText';
import { Logo } from '@/components/Logo';
import { StackScreen } from '@/components/StackScreen';
import { APP_NAME, APP_VERSION } from '@/constants/config';
import { ICON_SIZES } from '@/constants/theme';
import { CreditSections, DataTransferSection, OperatorSection } from '@/features/about';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.about.title')}>
      <View style={styles.brand}>
        <Logo size={ICON_SIZES.hero} />
        <DisplayText style={styles.wordmark}>{APP_NAME}</DisplayText>
        <AppText variant="small" color="textSecondary">
          {t('settings.about.version', { version: APP_VERSION })}
        </AppText>
      </View>
      <OperatorSection />
      <DataTransferSection />
      <CreditSections />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center' },
  wordmark: { textTransform: 'uppercase' },
});
