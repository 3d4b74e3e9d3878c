import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflinePill } from '@/components/OfflinePill';
import { SearchField } from '@/components/SearchField';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { ApproximatePositionPill, LocationBanner } from '@/features/location';
import {
  clearFilters,
  FilterChips,
  NoMatchState,
  useSearchPlaceholder,
  type CatalogPlace,
} from '@/features/places';
import { DownloadBanner } from '@/features/sync';
import { ZOOMS } from '../constants';
import type { MapSearch } from '../hooks/use-map-search';
import type { MapSelectionControl } from '../hooks/use-map-selection';
import { SearchMatches } from './search/SearchMatches';

interface MapHeaderProps {
  search: MapSearch;
  selectionControl: MapSelectionControl;
  onChangeHeight: (height: number) => void;
}

/** Search, filter and status, floating over the map. An open card hides banners and matches. */
export function MapHeader({
  search,
  selectionControl: { selection, selectPlace, clearSelection },
  onChangeHeight,
}: MapHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { places, query, suggestions, endTyping } = search;

  const changeQuery = (text: string): void => {
    clearSelection();
    search.setQuery(text);
  };
  const selectMatch = (place: CatalogPlace): void => {
    endTyping();
    selectPlace(place, ZOOMS.street);
  };
  const clearQueryAndFilters = (): void => {
    search.setQuery('');
    clearFilters();
  };

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View
        onLayout={({ nativeEvent }) => onChangeHeight(nativeEvent.layout.height)}
        style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}
      >
        <SearchField
          query={search.typedQuery}
          placeholder={useSearchPlaceholder()}
          onChangeQuery={changeQuery}
          onSubmit={() => (places.length === 1 ? selectMatch(places[0]) : endTyping())}
          style={styles.searchField}
        />
        <FilterChips />
        <View style={styles.notices}>
          {!selection && query !== '' && places.length > 0 && (
            <SearchMatches search={search} onSelect={selectMatch} />
          )}
          {!selection && query === '' && (
            <>
              <DownloadBanner />
              <LocationBanner />
            </>
          )}
        </View>
      </View>
      <View style={styles.pills}>
        <OfflinePill />
        <ApproximatePositionPill />
      </View>
      {!selection && places.length === 0 && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={styles.noMatch}
          contentContainerStyle={styles.noMatchContent}
        >
          <NoMatchState
            suggestions={suggestions}
            onSelectSuggestion={changeQuery}
            onClear={clearQueryAndFilters}
          />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  header: { pointerEvents: 'box-none' },
  searchField: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm },
  notices: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.xs,
    pointerEvents: 'box-none',
  },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    pointerEvents: 'none',
  },
  noMatch: { flexGrow: 0 },
  noMatchContent: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
});
