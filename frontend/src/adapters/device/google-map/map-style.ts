import type { MapColors } from '@lookabout/domain';
import type { MapStyleElement } from 'react-native-maps';

/** Markers lie above all of these. */
export const OVERLAY_Z_INDEXES = { tiles: 1, routeCasing: 2, route: 3, headingCone: 4 } as const;

const HIDDEN = [{ visibility: 'off' }];

/** The colours of the offline tiles, without Google's own places, which would compete with the pins. */
export function buildMapStyle(colors: MapColors): MapStyleElement[] {
  const geometryColors = {
    all: colors.land,
    'poi.park': colors.green,
    road: colors.road,
    'transit.line': colors.path,
    water: colors.water,
  };
  return [
    ...Object.entries(geometryColors).map(([featureType, color]) => ({
      featureType,
      elementType: 'geometry',
      stylers: [{ color }],
    })),
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.path }],
    },
    { featureType: 'road', elementType: 'geometry.stroke', stylers: [{ color: colors.building }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'transit', elementType: 'labels', stylers: HIDDEN },
  ];
}
