import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { CameraGate, LiveOverlay } from '@/features/camera';
import { LocationBanner } from '@/features/location';

export function CameraScreen(): ReactElement {
  return (
    <CameraGate fallbackHeader={<LocationBanner style={styles.banner} />}>
      <LiveOverlay />
    </CameraGate>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginTop: SPACING.sm },
});
