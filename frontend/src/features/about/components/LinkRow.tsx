import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSystemActions } from '@/hooks/use-system-actions';
import { showToast } from '@/services/toast';

interface LinkRowProps {
  icon: IconName;
  label: string;
  description?: string;
  url: string;
}

/** Opens a web page. Offline it stays legible, and a press says that it needs a connection. */
export function LinkRow({ url, ...rowProps }: LinkRowProps): ReactElement {
  const { t } = useTranslation();
  const { openUrl } = useSystemActions();
  const isOnline = useIsOnline();
  return (
    <Row
      {...rowProps}
      role="link"
      actionIcon={isOnline ? 'open-in-new' : 'cloud-off-outline'}
      onPress={() =>
        isOnline ? openUrl(url) : showToast({ message: t('settings.about.needsConnection') })
      }
    />
  );
}
