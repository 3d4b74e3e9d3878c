import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { TILE_SIZE } from '@/services/map-projection';
import { computeScreenOffset } from '../../services/mercator-camera';
import { formatTileUrl, listVisibleTiles } from '../../services/visible-tiles';
import type { MapViewport, MercatorCamera } from '../../types';
import { Tile } from './Tile';

interface TileLayerProps {
  camera: SharedValue<MercatorCamera>;
  viewport: MapViewport;
  level: number;
  urlTemplate: string;
  landColor: string;
}

/** The tiles of one level, laid out from a nearby origin tile and moved by one transform. */
export function TileLayer({
  camera,
  viewport,
  level,
  urlTemplate,
  landColor,
}: TileLayerProps): ReactElement {
  const tiles = listVisibleTiles(viewport, level);
  const [originTile] = useState(tiles[0]);
  const transformStyle = useAnimatedStyle(() => {
    const origin = { x: originTile.column / 2 ** level, y: originTile.row / 2 ** level };
    const { x, y } = computeScreenOffset(camera.get(), origin);
    const scale = 2 ** (camera.get().zoom - level);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
      {tiles.map((tile) => {
        const uri = formatTileUrl(urlTemplate, tile);
        return (
          <Tile
            key={uri}
            uri={uri}
            left={viewport.width / 2 + (tile.column - originTile.column) * TILE_SIZE}
            top={viewport.height / 2 + (tile.row - originTile.row) * TILE_SIZE}
            landColor={landColor}
          />
        );
      })}
    </Animated.View>
  );
}
