import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/contexts/adapters-context';
import { reportRejection } from '@/services/toast';

interface SystemActions {
  openUrl: (url: string) => void;
  openSettings: () => void;
  shareText: (text: string) => void;
}

/** Actions that hand over to another app, and tell the user when that fails. */
export function useSystemActions(): SystemActions {
  const { system } = useAdapters();
  const { t } = useTranslation();
  const failureMessage = t('common.openFailed');
  return {
    openUrl: (url) => reportRejection(system.openUrl(url), failureMessage),
    openSettings: () => reportRejection(system.openSettings(), failureMessage),
    shareText: (text) => reportRejection(system.shareText(text), failureMessage),
  };
}
