import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { dismissConfirmation, useConfirmationStore } from '@/services/confirmation';
import { AppText } from './AppText';
import { Button } from './Button';
import { ModalSheet } from './ModalSheet';

/** Shows what `requestConfirmation` asks. Mounted once. */
export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const confirmation = useConfirmationStore((state) => state.confirmation);
  if (!confirmation) return null;

  const confirmAction = (): void => {
    dismissConfirmation();
    confirmation.onConfirm();
  };
  return (
    <ModalSheet title={confirmation.title} onClose={dismissConfirmation}>
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <AppText color="textSecondary" style={styles.message}>
          {confirmation.message}
        </AppText>
        <Button variant="destructive" label={confirmation.confirmLabel} onPress={confirmAction} />
        <Button
          variant="neutral"
          label={confirmation.cancelLabel ?? t('common.cancel')}
          onPress={dismissConfirmation}
        />
      </ScrollView>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SCREEN_MARGIN, paddingTop: 0 },
  message: { marginBottom: SPACING.sm },
});
