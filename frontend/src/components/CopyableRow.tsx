import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/contexts/adapters-context';
import { logRejection } from '@/services/logger';
import { showToast } from '@/services/toast';
import type { IconName } from './Icon';
import { Row } from './Row';

const WEB_SCHEME_OR_TRAILING_SLASH = /^https?:\/\/|\/$/g;

/** A row that copies `text` to the clipboard when pressed. */
export function CopyableRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const { system } = useAdapters();
  const { t } = useTranslation();
  const copyText = async (): Promise<void> => {
    await system.copyText(text);
    showToast({ message: t('common.copied', { text }) });
  };
  return (
    <Row
      icon={icon}
      label={text.replace(WEB_SCHEME_OR_TRAILING_SLASH, '')}
      actionIcon="content-copy"
      accessibilityHint={t('common.copy')}
      onPress={() => logRejection('copyText', copyText())}
    />
  );
}
