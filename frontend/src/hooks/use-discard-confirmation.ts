import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/services/confirmation';
import { useAppNavigation } from './use-app-navigation';

/** Asks before a back button or gesture leaves a screen while `hasUnsavedText` is true. */
export function useDiscardConfirmation(hasUnsavedText: boolean): void {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  usePreventRemove(hasUnsavedText, ({ data }) =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
