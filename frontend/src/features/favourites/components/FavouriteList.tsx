import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { CardSegment } from '@/components/CardSegment';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { ListToolbar } from '@/features/places';
import { updateSettings, useSettings } from '@/features/settings';
import type { SavedPlace } from '../hooks/use-saved-places';
import { FavouriteRow } from './FavouriteRow';

const ORDERS = ['newest', 'oldest'] as const;

/** A `FlatList`, because a recycled row would hand its swipe position to another place. */
export function FavouriteList({ savedPlaces }: { savedPlaces: SavedPlace[] }): ReactElement {
  const { t } = useTranslation();
  const order = useSettings((settings) => settings.favouritesOrder);
  return (
    <FlatList
      data={savedPlaces}
      keyExtractor={({ favourite }) => favourite.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === savedPlaces.length - 1}>
          <FavouriteRow {...item} />
        </CardSegment>
      )}
      ListHeaderComponent={
        <ListToolbar countLabel={t('favourites.count', { count: savedPlaces.length })}>
          <SegmentedControl
            label={t('favourites.order.label')}
            options={ORDERS.map((value) => ({ value, label: t(`favourites.order.${value}`) }))}
            selectedValue={order}
            onSelect={(favouritesOrder) => updateSettings({ favouritesOrder })}
          />
        </ListToolbar>
      }
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.sm },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
});
