import { MAP_COLORS, type Coordinate } from '@lookabout/domain';
import { useCallback, useEffect, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { MapCamera, MapProps, MapSize } from '@/adapters/map';
import { useTheme } from '@/contexts/theme-context';
import { useUserPosition } from '@/features/location';
import { useMapCamera } from '../hooks/use-map-camera';
import { useMapProvider } from '../hooks/use-map-provider';
import { useTownArea } from '../hooks/use-town-area';
import { useUserMarkers } from '../hooks/use-user-markers';
import type { MapPadding, MapViewport, TownMapHandle } from '../types';
import { FallbackMap } from './fallback/FallbackMap';
import { GoogleMapHost } from './GoogleMapHost';
import { LocateButton } from './LocateButton';
import { MapControls } from './MapControls';
import { StatusBarBackdrop } from './StatusBarBackdrop';
import { ZoomButtons } from './ZoomButtons';

/** With less uncovered height than this, the zoom buttons are hidden. */
const MIN_HEIGHT_FOR_ZOOM_BUTTONS = 260;

interface TownMapProps extends Pick<MapProps, 'markers' | 'onPress' | 'onLongPress'> {
  ref: Ref<TownMapHandle>;
  /** Its centre appears midway between the paddings. */
  initialCamera: MapCamera;
  padding: MapPadding;
  route?: Coordinate[];
  /** Adds a cone to the user's dot. */
  headingDeg: SharedValue<number | null>;
  /** Called by the locate button. */
  onLocate: (position: Coordinate) => void;
  onUserGesture: () => void;
  onViewportChange?: (viewport: MapViewport) => void;
}

/** The base map with the user's dot, the buttons and the attribution. It fills its parent. */
export function TownMap({
  ref,
  initialCamera,
  padding,
  markers,
  route = [],
  headingDeg,
  onLocate,
  onUserGesture,
  onViewportChange,
  onPress,
  onLongPress,
}: TownMapProps): ReactElement {
  const theme = useTheme();
  const position = useUserPosition();
  const userMarkers = useUserMarkers(position);
  const townArea = useTownArea();
  const { GoogleMap, tileUrlTemplate, maxZoom } = useMapProvider();
  const [size, setSize] = useState<MapSize>(useWindowDimensions());
  const { camera, targetCamera, onCameraChange, zoom, setZoom, clearFocus } = useMapCamera(ref, {
    initialCamera,
    size,
    padding,
    maxZoom,
  });

  useEffect(() => onViewportChange?.({ ...camera, ...size }), [camera, size, onViewportChange]);

  const handleUserGesture = useCallback(() => {
    clearFocus();
    onUserGesture();
  }, [clearFocus, onUserGesture]);

  const mapProps: MapProps = {
    camera,
    targetCamera,
    maxZoom,
    size,
    theme,
    tileUrlTemplate,
    markers: [...userMarkers, ...markers],
    headingCone: position && { coordinate: position, headingDeg },
    route: route.length > 1 ? route : null,
    onCameraChange,
    onUserGesture: handleUserGesture,
    onPress,
    onLongPress,
  };
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen has no size.
        if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
      }}
      style={[StyleSheet.absoluteFill, { backgroundColor: MAP_COLORS[theme.name].land }]}
    >
      {GoogleMap ? (
        <GoogleMapHost {...mapProps} GoogleMap={GoogleMap} bottomPadding={padding.bottom} />
      ) : (
        <FallbackMap {...mapProps} panBounds={townArea.bounds} />
      )}
      <StatusBarBackdrop />
      <MapControls bottomPadding={padding.bottom} hasGoogleLogo={GoogleMap !== null}>
        {size.height - padding.top - padding.bottom >= MIN_HEIGHT_FOR_ZOOM_BUTTONS && (
          <ZoomButtons zoom={zoom} maxZoom={maxZoom} onChangeZoom={setZoom} />
        )}
        <LocateButton onLocate={onLocate} />
      </MapControls>
    </View>
  );
}
