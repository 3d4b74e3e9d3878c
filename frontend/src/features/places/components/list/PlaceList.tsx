import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { SearchField } from '@/components/SearchField';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { LocationBanner, useFilteredPosition } from '@/features/location';
import { useSettings } from '@/features/settings';
import { useCatalog } from '../../catalog-context';
import { usePlaceSearch } from '../../hooks/use-place-search';
import { useSearchPlaceholder } from '../../hooks/use-search-placeholder';
import { buildListItems, type ListItem } from '../../services/list-items';
import type { FilterSelection } from '../../types';
import { ListToolbar } from './ListToolbar';
import { NoMatchState } from './NoMatchState';
import { PlaceListItem } from './PlaceListItem';
import { SortControl } from './SortControl';

interface PlaceListProps {
  filter: FilterSelection;
  filterChips: ReactNode;
  onClearFilter: () => void;
  bottomInset?: number;
}

function getItemKey(item: ListItem): string {
  return `${item.type}/${item.type === 'place' ? item.place.id : item.category.id}`;
}

/** The searchable, sectioned list behind the List tab and the shopping guide. */
export function PlaceList({
  filter,
  filterChips,
  onClearFilter,
  bottomInset = 0,
}: PlaceListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [typedQuery, setTypedQuery] = useState('');
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const query = useDeferredValue(typedQuery).trim();
  const { places, unknownHoursCount, suggestions } = usePlaceSearch(query, filter);
  const rootCategories = useCatalog().categoryTree.roots;
  const position = useFilteredPosition();
  const sort = useSettings((settings) => settings.sort);

  const isOverview = query === '' && filter.categoryIds.length === 0 && !filter.isOpenNowOnly;
  const expandedCategoryIds = isOverview ? expandedIds : null;
  const items = useMemo(
    () => buildListItems(places, { rootCategories, position, sort, expandedCategoryIds }),
    [places, rootCategories, position, sort, expandedCategoryIds],
  );

  useScrollToTop(listRef);
  useEffect(
    () => listRef.current?.scrollToTop(),
    [query, sort, filter.categoryIds, filter.isOpenNowOnly],
  );

  const toggleSection = (categoryId: string): void => {
    const isExpanded = expandedIds.includes(categoryId);
    setExpandedIds(
      isExpanded ? expandedIds.filter((id) => id !== categoryId) : [...expandedIds, categoryId],
    );
    if (isExpanded) listRef.current?.scrollToTop();
  };
  const clearQueryAndFilter = (): void => {
    setTypedQuery('');
    onClearFilter();
  };

  return (
    <>
      <SearchField
        query={typedQuery}
        placeholder={useSearchPlaceholder()}
        onChangeQuery={setTypedQuery}
        style={styles.searchField}
      />
      {filterChips}
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        getItemType={(item) => item.type}
        renderItem={({ item }) => <PlaceListItem item={item} onToggleSection={toggleSection} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <ListToolbar countLabel={t('places.count', { count: places.length })}>
              <SortControl />
            </ListToolbar>
            {places.length > 0 && <LocationBanner />}
            {unknownHoursCount > 0 && (
              <Banner
                icon="clock-alert-outline"
                message={t('places.unknownHoursHidden', { count: unknownHoursCount })}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <NoMatchState
            suggestions={suggestions}
            onSelectSuggestion={setTypedQuery}
            onClear={clearQueryAndFilter}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: bottomInset + SPACING.lg,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm },
  header: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
