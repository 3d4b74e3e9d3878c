import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { IconButton } from './IconButton';

export function BackButton(): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  return (
    <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
  );
}
