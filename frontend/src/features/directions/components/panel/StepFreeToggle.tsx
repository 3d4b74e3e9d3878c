import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { updateSettings, useSettings } from '@/features/settings';

export function StepFreeToggle(): ReactElement {
  const { t } = useTranslation();
  const isStepFree = useSettings((settings) => settings.isStepFree);
  return (
    <Button
      role="checkbox"
      aria-checked={isStepFree}
      icon={isStepFree ? 'check-bold' : 'wheelchair-accessibility'}
      label={t('directions.stepFree')}
      variant={isStepFree ? 'secondary' : 'neutral'}
      isCompact
      onPress={() => updateSettings({ isStepFree: !isStepFree })}
    />
  );
}
