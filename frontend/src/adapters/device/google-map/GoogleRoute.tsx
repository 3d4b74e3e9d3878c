import { MAP_COLORS, type Coordinate } from '@lookabout/domain';
import { memo, type ReactElement } from 'react';
import { Polyline } from 'react-native-maps';
import { ROUTE_WIDTHS } from '@/adapters/map';
import type { Theme } from '@/constants/theme';
import { toLatLng } from './conversions';
import { OVERLAY_Z_INDEXES } from './map-style';

export const GoogleRoute = memo(function GoogleRoute({
  route,
  theme,
}: {
  route: Coordinate[];
  theme: Theme;
}): ReactElement {
  const coordinates = route.map(toLatLng);
  return (
    <>
      <Polyline
        coordinates={coordinates}
        strokeColor={MAP_COLORS[theme.name].land}
        strokeWidth={ROUTE_WIDTHS.casing}
        zIndex={OVERLAY_Z_INDEXES.routeCasing}
      />
      <Polyline
        coordinates={coordinates}
        strokeColor={theme.colors.success}
        strokeWidth={ROUTE_WIDTHS.line}
        zIndex={OVERLAY_Z_INDEXES.route}
      />
    </>
  );
});
