import type { Coordinate } from '@lookabout/domain';
import type { TFunction } from 'i18next';
import type { MapMarker } from '@/adapters/map';
import type { CatalogPlace } from '@/features/places';
import { ClusterBubble } from '../components/markers/ClusterBubble';
import { PlacePin } from '../components/markers/PlacePin';
import { DROPPED_PIN_LOOK, MARKER_Z_INDEXES } from '../constants';
import type { Cluster } from './clustering';
import { isProminent } from './place-ranking';

/** The sizes leave room for a pin's shadow and badge. */
const IDLE_LAYOUT = { size: 48, zIndex: MARKER_Z_INDEXES.place };
const SELECTED_LAYOUT = { size: 60, zIndex: MARKER_Z_INDEXES.selection };
/** Fewer places than this are better described by a category's icon than by their count. */
const MIN_BUBBLE_COUNT = 4;

export function buildPlaceMarker(
  place: CatalogPlace,
  { isSelected, otherPlaceCount = 0 }: { isSelected: boolean; otherPlaceCount?: number },
): MapMarker {
  const { id, category, title } = place;
  return {
    ...(isSelected ? SELECTED_LAYOUT : IDLE_LAYOUT),
    id: ['place', id, category.icon, category.color, isSelected, otherPlaceCount].join('/'),
    coordinate: place,
    content: <PlacePin look={category} isSelected={isSelected} otherPlaceCount={otherPlaceCount} />,
    label: title,
  };
}

/** Whether `cluster` appears as the pin of its first place, and not as a count. */
export function isShownAsPin({ places }: Cluster, selectedPlace?: CatalogPlace): boolean {
  return places.length < MIN_BUBBLE_COUNT || places[0] === selectedPlace || isProminent(places[0]);
}

export function buildClusterMarker(
  cluster: Cluster,
  selectedPlace: CatalogPlace | undefined,
  t: TFunction,
): MapMarker {
  const [place] = cluster.places;
  const placeCount = cluster.places.length;
  if (!isShownAsPin(cluster, selectedPlace)) {
    return {
      ...IDLE_LAYOUT,
      id: `cluster/${place.id}/${placeCount}`,
      coordinate: place,
      content: <ClusterBubble placeCount={placeCount} />,
      label: t('map.cluster', { placeCount }),
    };
  }

  const otherPlaceCount = placeCount - 1;
  const marker = buildPlaceMarker(place, { isSelected: place === selectedPlace, otherPlaceCount });
  if (otherPlaceCount === 0) return marker;
  return {
    ...marker,
    label: t('map.placeAndOthers', { title: place.title, count: otherPlaceCount }),
  };
}

export function buildDroppedPinMarker(coordinate: Coordinate): MapMarker {
  return {
    ...SELECTED_LAYOUT,
    id: 'dropped-pin',
    coordinate,
    content: <PlacePin look={DROPPED_PIN_LOOK} isSelected otherPlaceCount={0} />,
  };
}
