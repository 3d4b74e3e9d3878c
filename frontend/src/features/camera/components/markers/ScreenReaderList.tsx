import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/Button';
import { SPACING } from '@/constants/theme';
import { useMarkerDescription } from '../../hooks/use-marker-description';
import { useOpenPlace } from '../../hooks/use-open-place';
import { usePoseSelector } from '../../hooks/use-pose-selector';
import { getDirection } from '../../services/select-view';
import type { Direction, Marker, SharedPose } from '../../types';

function MarkerButton({
  marker,
  direction,
}: {
  marker: Marker;
  direction: Direction;
}): ReactElement {
  const { t } = useTranslation();
  const description = useMarkerDescription(marker);
  const openPlace = useOpenPlace();
  return (
    <Button
      variant="neutral"
      label={`${description}, ${t(`camera.direction.${direction}`)}`}
      onPress={() => openPlace(marker.place)}
    />
  );
}

interface ScreenReaderListProps {
  markers: Marker[];
  pose: SharedPose;
}

/** Screen readers order views by their position, so only a column is read nearest first. */
export function ScreenReaderList({ markers, pose }: ScreenReaderListProps): ReactElement | null {
  const directions = usePoseSelector(
    pose,
    useShallow(
      (value) =>
        value && markers.map(({ bearingDeg }) => getDirection(bearingDeg, value.headingDeg)),
    ),
  );
  if (!directions) return null;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {markers.map((marker, index) => (
        <MarkerButton key={marker.place.id} marker={marker} direction={directions[index]} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm, paddingVertical: SPACING.sm } });
