import { computeBounds, getBoundsCenter, type Coordinate } from '@lookabout/domain';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useAdapters } from '@/contexts/adapters-context';
import { useCompassHeading } from '@/features/camera';
import type { CatalogPlace } from '@/features/places';
import { ZOOMS } from '../constants';
import { useClusterMarkers } from '../hooks/use-cluster-markers';
import { useHomeView } from '../hooks/use-home-view';
import { useMapProvider } from '../hooks/use-map-provider';
import type { MapSelectionControl } from '../hooks/use-map-selection';
import { useMatchesInView } from '../hooks/use-matches-in-view';
import { buildDroppedPinMarker } from '../services/build-markers';
import { findSplitZoom, type Cluster } from '../services/clustering';
import { isShownAsPin } from '../services/place-ranking';
import type { MapPadding, MapViewport, TownMapHandle } from '../types';
import { PlacePicker } from './PlacePicker';
import { TownMap } from './TownMap';

interface PlacesMapProps {
  places: CatalogPlace[];
  /** The search text that `places` match. */
  query: string;
  padding: MapPadding;
  selectionControl: MapSelectionControl;
  /** Called when the user presses or moves the base map. */
  onInteraction: () => void;
}

/** The town's map with `places` as pins and clusters. */
export function PlacesMap({
  places,
  query,
  padding,
  selectionControl: { selection, selectPlace, selectCoordinate, clearSelection },
  onInteraction,
}: PlacesMapProps): ReactElement {
  const { system } = useAdapters();
  const { maxZoom } = useMapProvider();
  const headingDeg = useCompassHeading();
  const mapRef = useRef<TownMapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [listedCluster, setListedCluster] = useState<Cluster | null>(null);
  const { initialCamera, locateUser } = useHomeView(mapRef);
  const selectedPlace = selection?.place;
  const isOverview = viewport !== null && viewport.zoom < ZOOMS.street;

  useMatchesInView(mapRef, { places, query, hasSelection: selection !== null, viewport, padding });
  useEffect(() => {
    if (selection) mapRef.current?.moveTo(selection.coordinate, selection.zoom);
  }, [selection]);

  // The first press on a pin opens its card and keeps the surroundings in view. The second splits it.
  const openCluster = useCallback(
    (cluster: Cluster) => {
      system.playHaptic();
      const [place] = cluster.places;
      const splitZoom = findSplitZoom(cluster, maxZoom);
      const cardZoom = isOverview ? Math.min(splitZoom ?? maxZoom, ZOOMS.street) : undefined;
      if (cluster.places.length === 1) selectPlace(place);
      else if (place !== selectedPlace && isShownAsPin(cluster)) selectPlace(place, cardZoom);
      else if (splitZoom === null) setListedCluster(cluster);
      else if (place === selectedPlace) selectPlace(place, splitZoom);
      else mapRef.current?.moveTo(getBoundsCenter(computeBounds(cluster.places)), splitZoom);
    },
    [system, maxZoom, isOverview, selectedPlace, selectPlace],
  );
  const dropPin = useCallback(
    (coordinate: Coordinate) => {
      system.playHaptic();
      selectCoordinate(coordinate);
    },
    [system, selectCoordinate],
  );

  const clusterMarkers = useClusterMarkers(places, selectedPlace, viewport, openCluster);
  const droppedPins =
    selection && !selectedPlace ? [buildDroppedPinMarker(selection.coordinate)] : [];
  return (
    <>
      <TownMap
        ref={mapRef}
        initialCamera={initialCamera}
        padding={padding}
        markers={[...clusterMarkers, ...droppedPins]}
        headingDeg={headingDeg}
        onLocate={locateUser}
        onViewportChange={setViewport}
        onUserGesture={onInteraction}
        onPress={() => {
          onInteraction();
          clearSelection();
        }}
        onLongPress={dropPin}
      />
      {listedCluster && (
        <PlacePicker
          places={listedCluster.places}
          onSelect={selectPlace}
          onClose={() => setListedCluster(null)}
        />
      )}
    </>
  );
}
