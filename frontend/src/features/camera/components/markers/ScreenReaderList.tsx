import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { SPACING } from '@/constants/theme';
import { useMarkerDescription } from '../../hooks/use-marker-description';
import { useOpenPlace } from '../../hooks/use-open-place';
import type { VisibleMarker } from '../../types';

function MarkerButton({ marker }: { marker: VisibleMarker }): ReactElement {
  const description = useMarkerDescription(marker);
  const openPlace = useOpenPlace();
  return <Button variant="neutral" label={description} onPress={() => openPlace(marker.place)} />;
}

/** Screen readers order views by their position, so only a column is read nearest first. */
export function ScreenReaderList({ markers }: { markers: VisibleMarker[] }): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {markers.map((marker) => (
        <MarkerButton key={marker.place.id} marker={marker} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm, paddingVertical: SPACING.sm } });
