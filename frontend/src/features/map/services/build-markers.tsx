import type { Coordinate } from '@lookabout/domain';
import type { TFunction } from 'i18next';
import type { MapMarker } from '@/adapters/map';
import type { CatalogPlace } from '@/features/places';
import { ClusterBubble } from '../components/markers/ClusterBubble';
import { PinCaption } from '../components/markers/PinCaption';
import { PlacePin } from '../components/markers/PlacePin';
import { DROPPED_PIN_APPEARANCE, MARKER_Z_INDEXES } from '../constants';
import { CAPTION_OFFSET, estimateCaptionSize, splitCaptionLines } from './captions';
import type { Cluster } from './clustering';
import { isShownAsPin } from './place-ranking';

/** The sizes leave room for a pin's shadow and badge. */
const IDLE_LAYOUT = { size: 48, zIndex: MARKER_Z_INDEXES.place };
const SELECTED_LAYOUT = { size: 60, zIndex: MARKER_Z_INDEXES.selection };

export function buildPlaceMarker(
  place: CatalogPlace,
  { isSelected, otherPlaceCount = 0 }: { isSelected: boolean; otherPlaceCount?: number },
): MapMarker {
  const { id, category, title } = place;
  return {
    ...(isSelected ? SELECTED_LAYOUT : IDLE_LAYOUT),
    id,
    contentKey: [category.icon, category.color, isSelected, otherPlaceCount].join('/'),
    coordinate: place,
    content: (
      <PlacePin appearance={category} isSelected={isSelected} otherPlaceCount={otherPlaceCount} />
    ),
    label: title,
  };
}

export function addCaption(marker: MapMarker, title: string): MapMarker {
  const lines = splitCaptionLines(title);
  return {
    ...marker,
    contentKey: `${marker.contentKey}/${title}`,
    caption: {
      ...estimateCaptionSize(lines),
      offsetY: CAPTION_OFFSET,
      content: <PinCaption lines={lines} />,
    },
  };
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
      id: place.id,
      contentKey: `bubble/${placeCount}`,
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
    content: <PlacePin appearance={DROPPED_PIN_APPEARANCE} isSelected otherPlaceCount={0} />,
  };
}
