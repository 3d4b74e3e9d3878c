import { SIGHTS_CATEGORY_ID } from '@lookabout/domain';
import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflinePill } from '@/components/OfflinePill';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import {
  ApproximatePositionPill,
  LocationBanner,
  useHighAccuracyLocation,
  useFilteredPosition,
} from '@/features/location';
import {
  clearFilters,
  FilterChips,
  useCatalog,
  useFilteredPlaces,
  useSharedFilter,
} from '@/features/places';
import { updateSettings, useSettings } from '@/features/settings';
import { useCameraPose } from '../hooks/use-orientation';
import { useOverlayMetrics } from '../hooks/use-overlay-metrics';
import { useLiveOverlayStatus } from '../store';
import { PlaceOverlay } from './PlaceOverlay';

function storeRadius(radiusM: number): void {
  updateSettings({ radiusM });
}

function selectSights(): void {
  updateSettings({ activeCategoryIds: [SIGHTS_CATEGORY_ID] });
}

function useCanSelectSights(): boolean {
  const { nodesById } = useCatalog().categoryTree;
  const { categoryIds } = useSharedFilter();
  const isSightsOnly =
    categoryIds.length > 0 &&
    categoryIds.every((id) => nodesById.get(id)?.pathIds.includes(SIGHTS_CATEGORY_ID));
  return nodesById.has(SIGHTS_CATEGORY_ID) && !isSightsOnly;
}

/** The overlay at the phone's own position and pose, with the tabs' filter and the stored radius. */
export function LiveOverlay(): ReactElement {
  useHighAccuracyLocation();
  const pose = useCameraPose();
  const origin = useFilteredPosition();
  const { places } = useFilteredPlaces();
  const radiusM = useSettings((settings) => settings.radiusM);
  const canSelectSights = useCanSelectSights();
  const layout = useOverlayMetrics();

  useLayoutEffect(() => {
    useLiveOverlayStatus.setState({ isMounted: true });
    return () => useLiveOverlayStatus.setState({ isMounted: false });
  }, []);

  const header = (
    <View style={styles.header}>
      <FilterChips />
      <View style={styles.pills}>
        <ApproximatePositionPill />
        <OfflinePill />
      </View>
      <LocationBanner style={styles.banner} />
    </View>
  );
  return (
    <PlaceOverlay
      layout={layout}
      pose={pose}
      origin={origin}
      places={places}
      radiusM={radiusM}
      header={header}
      onRadiusChange={storeRadius}
      onClearFilter={clearFilters}
      onShowSights={canSelectSights ? selectSights : null}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingTop: SPACING.xs },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  banner: { marginHorizontal: SCREEN_MARGIN },
});
