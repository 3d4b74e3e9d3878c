import { Image } from 'expo-image';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TILE_SIZE } from '@/services/map-projection';

/** Neighbours overlap, so that no seam opens between them at a fractional offset. */
const DRAWN_SIZE = TILE_SIZE + 0.5;

interface TileProps {
  uri: string;
  left: number;
  top: number;
  landColor: string;
}

/** Transparent while it loads. Outside the package's coverage it is plain land. */
export const Tile = memo(function Tile({ uri, left, top, landColor }: TileProps): ReactElement {
  const [isMissing, setIsMissing] = useState(false);
  if (isMissing) return <View style={[styles.tile, { left, top, backgroundColor: landColor }]} />;
  return (
    <Image
      testID="map-tile"
      source={{ uri }}
      cachePolicy="memory"
      onError={() => setIsMissing(true)}
      style={[styles.tile, { left, top }]}
    />
  );
});

const styles = StyleSheet.create({
  tile: { position: 'absolute', width: DRAWN_SIZE, height: DRAWN_SIZE },
});
