import { MAP_COLORS, MAX_TILE_ZOOM, MIN_TILE_ZOOM, TILE_SIZE_PX } from '@lookabout/domain';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, UrlTile } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { GOOGLE_LOGO_HEIGHT, type GoogleMapProps } from '@/adapters/map';
import { MOTION_DURATION_MS } from '@/constants/theme';
import { toCoordinate, toGoogleCamera, toMapCamera } from './conversions';
import { GoogleHeadingCone } from './GoogleHeadingCone';
import { GoogleMarker } from './GoogleMarker';
import { GoogleRoute } from './GoogleRoute';
import { buildMapStyle, OVERLAY_Z_INDEXES } from './map-style';

export function GoogleMap({
  camera,
  targetCamera,
  maxZoom,
  size,
  bottomPadding,
  theme,
  tileUrlTemplate,
  markers,
  headingCone,
  route,
  onReady,
  onLoad,
  onCameraChange,
  onUserGesture,
  onPress,
  onLongPress,
}: GoogleMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(() => toGoogleCamera(camera));
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isReady || !targetCamera) return;
    // On Android a change of `mapPadding` ends an animation, so the animation starts a frame later.
    const frameId = requestAnimationFrame(() => {
      const googleCamera = toGoogleCamera(targetCamera);
      if (isMotionReduced) mapRef.current?.setCamera(googleCamera);
      else mapRef.current?.animateCamera(googleCamera, { duration: MOTION_DURATION_MS });
    });
    return () => cancelAnimationFrame(frameId);
  }, [isReady, targetCamera, isMotionReduced]);

  // Google centres its camera between the paddings. Equal ones keep it at the centre of the view.
  const topPadding = Math.min(bottomPadding, size.height - bottomPadding - GOOGLE_LOGO_HEIGHT);
  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialCamera={initialCamera}
      minZoomLevel={MIN_TILE_ZOOM}
      maxZoomLevel={maxZoom}
      // iOS reports readiness only once it renders a base map, so there the tiles cover Google's.
      mapType={tileUrlTemplate !== null && Platform.OS === 'android' ? 'none' : 'standard'}
      customMapStyle={buildMapStyle(MAP_COLORS[theme.name])}
      userInterfaceStyle={theme.name}
      mapPadding={{ top: topPadding, bottom: bottomPadding, left: 0, right: 0 }}
      paddingAdjustmentBehavior="never"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onMapReady={() => {
        setIsReady(true);
        onReady();
      }}
      onMapLoaded={onLoad}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) onUserGesture();
      }}
      onRegionChangeComplete={(region) => {
        // The region is empty until the map has a size.
        if (region.longitudeDelta > 0) onCameraChange(toMapCamera(region, size.width));
      }}
      onPress={onPress}
      onLongPress={({ nativeEvent }) => onLongPress?.(toCoordinate(nativeEvent.coordinate))}
      style={StyleSheet.absoluteFill}
    >
      {tileUrlTemplate !== null && (
        // iOS never attaches a changed template. On Android, `maximumNativeZ` enables file URLs.
        <UrlTile
          key={tileUrlTemplate}
          urlTemplate={tileUrlTemplate}
          maximumNativeZ={MAX_TILE_ZOOM}
          tileSize={TILE_SIZE_PX}
          zIndex={OVERLAY_Z_INDEXES.tiles}
        />
      )}
      {route && <GoogleRoute route={route} theme={theme} />}
      {headingCone && (
        <GoogleHeadingCone {...headingCone} zoom={camera.zoom} color={theme.colors.primary} />
      )}
      {markers.map((marker) => (
        <GoogleMarker key={[theme.name, marker.id, marker.contentKey].join('/')} marker={marker} />
      ))}
    </MapView>
  );
}
