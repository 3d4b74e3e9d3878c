import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { StackScreen } from '@/components/StackScreen';
import { useAdapters } from '@/contexts/adapters-context';
import { OptionList, resolveLanguage, updateSettings, useSettings } from '@/features/settings';
import { LANGUAGES, type Language } from '@/locales';

export function LanguageScreen(): ReactElement {
  const { system } = useAdapters();
  const { t } = useTranslation();
  const title = t('settings.language.title');
  const selectedLanguage = useSettings((settings) => settings.language);
  const getLanguageName = (language: Language): string =>
    t('settings.language.name', { lng: language });
  return (
    <StackScreen title={title}>
      <OptionList
        label={title}
        options={[
          {
            value: 'system',
            icon: 'cellphone',
            label: t('settings.language.system'),
            description: getLanguageName(resolveLanguage('system', system.getLanguageCodes())),
          },
          ...LANGUAGES.map((value) => ({
            value,
            icon: 'translate' as const,
            label: getLanguageName(value),
          })),
        ]}
        selectedValue={selectedLanguage}
        onSelect={(language) => updateSettings({ language })}
      />
      <AppText variant="caption" color="textSecondary">
        {t('settings.language.note')}
      </AppText>
    </StackScreen>
  );
}
