import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { ShoppingGuide } from '@/features/places';

export function ShoppingGuideScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('places.shoppingGuide')} />
      <ShoppingGuide />
    </Screen>
  );
}
