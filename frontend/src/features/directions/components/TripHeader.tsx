import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflinePill } from '@/components/OfflinePill';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { ApproximatePositionPill } from '@/features/location';
import type { Trip } from '../types';
import { TripBanner } from './banner/TripBanner';

export function TripHeader({ trip }: { trip: Trip }): ReactElement {
  return (
    <View style={styles.header}>
      <TripBanner trip={trip} />
      <View style={styles.pills}>
        <OfflinePill />
        <ApproximatePositionPill />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, pointerEvents: 'none' },
});
