import type { MapMarker } from '@/adapters/map';
import type { CatalogPlace } from '@/features/places';
import { PlacePin } from '../components/markers/PlacePin';
import { MARKER_Z_INDEXES } from '../constants';

/** Room for a pin with its shadow and badge. */
const PIN_MARKER_SIZES = { idle: 48, selected: 60 };

export function buildPlaceMarker(
  place: CatalogPlace,
  { isSelected, otherPlaceCount = 0 }: { isSelected: boolean; otherPlaceCount?: number },
): MapMarker {
  const { id, category, title } = place;
  return {
    id: ['place', id, category.icon, category.color, isSelected, otherPlaceCount].join('/'),
    coordinate: place,
    size: isSelected ? PIN_MARKER_SIZES.selected : PIN_MARKER_SIZES.idle,
    zIndex: isSelected ? MARKER_Z_INDEXES.selection : MARKER_Z_INDEXES.place,
    content: (
      <PlacePin category={category} isSelected={isSelected} otherPlaceCount={otherPlaceCount} />
    ),
    label: title,
  };
}
