import type { CatalogPlace } from '@lookabout/domain';
import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHAPE } from '@/constants/theme';
import { useImageUri } from '@/features/content';
import { CategoryArtwork } from './CategoryArtwork';

export const PlaceThumbnail = memo(function PlaceThumbnail({
  place,
  size,
}: {
  place: CatalogPlace;
  size: number;
}): ReactElement {
  const uri = useImageUri(place.images.at(0), 'thumbnail');
  return (
    <View style={[styles.frame, { width: size, height: size }]} aria-hidden>
      {uri ? (
        <Image source={{ uri }} recyclingKey={place.id} style={styles.image} />
      ) : (
        <CategoryArtwork category={place.category} glyphSize={size / 2} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: SHAPE.smallRadius, overflow: 'hidden' },
  image: { flex: 1 },
});
