import { formatDistance } from '@lookabout/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { DisplayText } from '@/components/DisplayText';
import { IconButton } from '@/components/IconButton';
import { SPACING } from '@/constants/theme';
import { CategoryIcon } from '@/features/places';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { describeWalkingTime } from '../../services/describe-progress';
import { getProgress } from '../../services/trip-status';
import type { Trip } from '../../types';
import { TripText } from '../TripText';
import { CompassArrow } from './CompassArrow';

const CATEGORY_ICON_SIZE = 56;

function describeTrip({ status, place }: Trip, t: TFunction): string {
  const progress = getProgress(status);
  return progress
    ? `${describeWalkingTime(progress.remainingM, t)} · ${t(`directions.kinds.${progress.kind}`)}`
    : place.category.name;
}

export function TripSummary({
  trip,
  headingDeg,
}: {
  trip: Trip;
  headingDeg: DerivedValue<number | null>;
}): ReactElement {
  const navigation = useAppNavigation();
  const { t, i18n } = useTranslation();
  const { status, place } = trip;
  const progress = getProgress(status);
  const distanceM = status.phase === 'farFromTown' ? status.distanceM : progress?.remainingM;
  return (
    <View style={styles.summary}>
      {progress ? (
        <CompassArrow bearingDeg={progress.bearingDeg} headingDeg={headingDeg} />
      ) : (
        <CategoryIcon category={place.category} size={CATEGORY_ICON_SIZE} />
      )}
      <View accessible style={styles.texts}>
        {distanceM !== undefined && (
          <DisplayText>{formatDistance(distanceM, i18n.language)}</DisplayText>
        )}
        <TripText variant="bodyStrong" numberOfLines={2}>
          {place.title}
        </TripText>
        <TripText variant="small" color="textSecondary">
          {describeTrip(trip, t)}
        </TripText>
      </View>
      <IconButton
        icon="close"
        label={t('directions.end')}
        onPress={() => navigation.pop()}
        style={styles.closeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  closeButton: { alignSelf: 'flex-start' },
});
