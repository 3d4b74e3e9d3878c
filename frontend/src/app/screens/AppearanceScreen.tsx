import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/StackScreen';
import { OptionList, updateSettings, useSettings } from '@/features/settings';

const APPEARANCES = [
  { value: 'system', icon: 'theme-light-dark' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
] as const;

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('settings.appearance.title');
  const selectedAppearance = useSettings((settings) => settings.appearance);
  const options = APPEARANCES.map(({ value, icon }) => ({
    value,
    icon,
    label: t(`settings.appearance.${value}`),
    description: t(`settings.appearance.descriptions.${value}`),
  }));
  return (
    <StackScreen title={title}>
      <OptionList
        label={title}
        options={options}
        selectedValue={selectedAppearance}
        onSelect={(appearance) => updateSettings({ appearance })}
      />
    </StackScreen>
  );
}
