import { formatDistance, type Coordinate } from '@lookabout/domain';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useCompassHeading } from '@/features/camera';
import { buildPlaceMarker, TownMap, ZOOMS, type TownMapHandle } from '@/features/map';
import { showToast } from '@/services/toast';
import { useMapFollowing } from '../hooks/use-map-following';
import { getProgress } from '../services/trip-status';
import type { Trip } from '../types';
import { TripPanel } from './panel/TripPanel';
import { TripHeader } from './TripHeader';

export function TripMap({
  trip,
  onShowCamera,
}: {
  trip: Trip;
  onShowCamera: () => void;
}): ReactElement {
  const { place, status } = trip;
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const headingDeg = useCompassHeading();
  const mapRef = useRef<TownMapHandle>(null);
  const { mode, selectMode } = useMapFollowing(mapRef, trip);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const markers = useMemo(() => [buildPlaceMarker(place, { isSelected: true })], [place]);
  const progress = getProgress(status);

  const selectFreeMode = useCallback(() => selectMode('free'), [selectMode]);
  const locateUser = (position: Coordinate): void => {
    if (status.phase === 'farFromTown') {
      const distance = formatDistance(status.distanceM, i18n.language);
      showToast({ message: t('map.farFromTown', { distance }) });
      return;
    }
    mapRef.current?.moveTo(position, ZOOMS.street);
    if (progress) selectMode('following');
  };

  return (
    <View style={styles.screen}>
      <TownMap
        ref={mapRef}
        initialCamera={{ center: place, zoom: ZOOMS.street }}
        padding={{ top: headerHeight, bottom: panelHeight }}
        markers={markers}
        route={status.phase === 'planning' ? undefined : progress?.remainingPath}
        headingDeg={headingDeg}
        onLocate={locateUser}
        onUserGesture={selectFreeMode}
      />
      <View
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        style={[styles.header, { paddingTop: insets.top }]}
      >
        <TripHeader trip={trip} />
      </View>
      {progress && mode !== 'overview' && (
        <IconButton
          icon="map-marker-path"
          label={t('directions.overview')}
          onPress={() => selectMode('overview')}
          style={[styles.overviewButton, { top: headerHeight + SPACING.sm }]}
        />
      )}
      <TripPanel
        trip={trip}
        headingDeg={headingDeg}
        viewAction={{ icon: 'camera', label: t('directions.cameraView'), onPress: onShowCamera }}
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', overflow: 'hidden' },
  header: { pointerEvents: 'box-none' },
  overviewButton: { position: 'absolute', left: SCREEN_MARGIN },
});
