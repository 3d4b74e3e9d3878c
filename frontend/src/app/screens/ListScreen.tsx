import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { clearFilters, FilterChips, PlaceList, useSharedFilter } from '@/features/places';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function ListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const filter = useSharedFilter();
  return (
    <Screen>
      <TabHeader title={t('places.title')}>
        <Button
          variant="secondary"
          isCompact
          icon="shopping-outline"
          label={t('places.shoppingGuide')}
          onPress={() => navigation.navigate('ShoppingGuide')}
        />
      </TabHeader>
      <PlaceList filter={filter} filterChips={<FilterChips />} onClearFilter={clearFilters} />
    </Screen>
  );
}
