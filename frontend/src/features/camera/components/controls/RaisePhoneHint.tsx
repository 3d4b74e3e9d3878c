import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HintCard } from './HintCard';

export function RaisePhoneHint(): ReactElement {
  const { t } = useTranslation();
  return (
    <HintCard
      icon="cellphone-screenshot"
      title={t('camera.raise.title')}
      message={t('camera.raise.message')}
    />
  );
}
