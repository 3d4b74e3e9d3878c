import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { OfflinePill } from '@/components/OfflinePill';
import { Screen } from '@/components/Screen';
import { StateMessage } from '@/components/StateMessage';
import { TabHeader } from '@/components/TabHeader';
import { FavouriteList, ShareFavouritesButton, useSavedPlaces } from '@/features/favourites';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function FavouritesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const savedPlaces = useSavedPlaces();
  const isEmpty = savedPlaces.length === 0;
  return (
    <Screen hasBackdrop={isEmpty}>
      <TabHeader title={t('common.tabs.Favourites')}>
        {isEmpty ? <OfflinePill /> : <ShareFavouritesButton savedPlaces={savedPlaces} />}
      </TabHeader>
      {isEmpty ? (
        <StateMessage
          icon="star-outline"
          title={t('favourites.empty.title')}
          message={t('favourites.empty.message')}
        >
          <Button
            icon="view-list"
            label={t('places.browse')}
            onPress={() => navigation.navigate('Tabs', { screen: 'List' })}
          />
        </StateMessage>
      ) : (
        <FavouriteList savedPlaces={savedPlaces} />
      )}
    </Screen>
  );
}
