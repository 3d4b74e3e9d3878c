import { MAP_COLORS, type Bounds } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { MapProps } from '@/adapters/map';
import { useAnimatedCamera } from '../../hooks/use-animated-camera';
import { useMapGesture } from '../../hooks/use-map-gesture';
import { listTileLevels } from '../../services/visible-tiles';
import { FallbackHeadingCone } from './FallbackHeadingCone';
import { FallbackMarker } from './FallbackMarker';
import { FallbackRoute } from './FallbackRoute';
import { GridLayer } from './GridLayer';
import { TileLayer } from './TileLayer';

/** Without this handler, a `Pressable` reports the release of a long press as a press. */
const ignoreLongPress = (): void => undefined;

/** A map of ordinary views: the offline package's tiles, or a plain grid without them. */
export function FallbackMap({
  panBounds,
  ...props
}: MapProps & { panBounds: Bounds }): ReactElement {
  const { size, theme, tileUrlTemplate, markers, headingCone, route, onPress } = props;
  const camera = useAnimatedCamera(props);
  const gesture = useMapGesture(camera, panBounds, props);
  const viewport = { ...props.camera, ...size };
  const colors = MAP_COLORS[theme.name];
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.map}>
        <Pressable
          testID="base-map"
          accessible={false}
          onPress={onPress}
          onLongPress={ignoreLongPress}
          style={styles.baseMap}
        >
          {tileUrlTemplate === null ? (
            <GridLayer camera={camera} size={size} color={colors.building} />
          ) : (
            listTileLevels(viewport.zoom).map((level) => (
              <TileLayer
                key={level}
                camera={camera}
                viewport={viewport}
                level={level}
                urlTemplate={tileUrlTemplate}
                landColor={colors.land}
              />
            ))
          )}
          {route && <FallbackRoute camera={camera} route={route} size={size} theme={theme} />}
        </Pressable>
        {headingCone && (
          <FallbackHeadingCone {...headingCone} camera={camera} color={theme.colors.primary} />
        )}
        {markers.map((marker) => (
          <FallbackMarker key={marker.id} camera={camera} marker={marker} />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  baseMap: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only' },
});
