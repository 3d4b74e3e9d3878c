import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { StateMessage } from '@/components/StateMessage';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Replaces a screen whose place is not, or no longer, in the guide. */
export function RemovedPlaceState(): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  return (
    <Screen hasBackdrop>
      <StackHeader />
      <StateMessage
        icon="map-marker-remove-outline"
        title={t('places.removed.title')}
        message={t('places.removed.message')}
      >
        <Button
          icon="view-list"
          label={t('places.browse')}
          onPress={() => navigation.popTo('Tabs', { screen: 'List' })}
        />
      </StateMessage>
    </Screen>
  );
}
