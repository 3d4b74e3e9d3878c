import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker } from '@/adapters/map';
import type { CatalogPlace } from '@/features/places';
import { ZOOMS } from '../constants';
import { addCaption, buildClusterMarker } from '../services/build-markers';
import { selectCaptionedClusters } from '../services/captions';
import {
  clusterPoints,
  getClusterLevel,
  projectPlaces,
  selectVisibleClusters,
  type Cluster,
} from '../services/clustering';
import { rankPlaces } from '../services/place-ranking';
import type { MapViewport } from '../types';

type MarkerFactory = (cluster: Cluster) => MapMarker;

/** A marker keeps its identity during a pan, so that only those that enter the view render. */
function memoizeFactory(buildMarker: MarkerFactory): MarkerFactory {
  const markers = new WeakMap<Cluster, MapMarker>();
  return (cluster) => {
    const marker = markers.get(cluster) ?? buildMarker(cluster);
    markers.set(cluster, marker);
    return marker;
  };
}

/** The markers in `viewport`. `selectedPlace` has one even if it is not among `places`. */
export function useClusterMarkers(
  places: CatalogPlace[],
  selectedPlace: CatalogPlace | undefined,
  viewport: MapViewport | null,
  onPressCluster: (cluster: Cluster) => void,
): MapMarker[] {
  const { t } = useTranslation();
  const level = getClusterLevel(viewport?.zoom ?? ZOOMS.town);
  const points = useMemo(
    () => projectPlaces(rankPlaces(places, selectedPlace)),
    [places, selectedPlace],
  );
  const clusters = useMemo(() => clusterPoints(points, level), [points, level]);
  const getMarker = useMemo(
    () =>
      memoizeFactory((cluster) => ({
        ...buildClusterMarker(cluster, selectedPlace, t),
        onPress: () => onPressCluster(cluster),
      })),
    [selectedPlace, t, onPressCluster],
  );
  const getCaptionedMarker = useMemo(
    () => memoizeFactory((cluster) => addCaption(getMarker(cluster), cluster.places[0].title)),
    [getMarker],
  );

  const visibleClusters = viewport ? selectVisibleClusters(clusters, viewport) : [];
  const captionedClusters = selectCaptionedClusters(visibleClusters, level, selectedPlace);
  return visibleClusters.map((cluster) =>
    captionedClusters.has(cluster) ? getCaptionedMarker(cluster) : getMarker(cluster),
  );
}
