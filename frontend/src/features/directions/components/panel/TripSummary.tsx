import { formatDistance } from '@lookabout/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { DisplayText } from '@/components/DisplayText';
import { IconButton } from '@/components/IconButton';
import { SHAPE, SPACING } from '@/constants/theme';
import { CategoryIcon } from '@/features/places';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsSmallScreen } from '../../hooks/use-is-small-screen';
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
  const isTitleShown = !useIsSmallScreen() || !progress;

  const texts = (
    <View accessible>
      {isTitleShown && (
        <TripText variant="bodyStrong" numberOfLines={2}>
          {place.title}
        </TripText>
      )}
      <TripText variant="small" color="textSecondary">
        {describeTrip(trip, t)}
      </TripText>
    </View>
  );
  const distanceText = distanceM !== undefined && (
    <DisplayText>{formatDistance(distanceM, i18n.language)}</DisplayText>
  );
  return (
    <View style={styles.row}>
      {progress ? (
        <CompassArrow bearingDeg={progress.bearingDeg} headingDeg={headingDeg} />
      ) : (
        <CategoryIcon category={place.category} size={CATEGORY_ICON_SIZE} />
      )}
      <View style={styles.column}>
        <View style={styles.row}>
          <View style={styles.column}>{distanceText || texts}</View>
          <IconButton icon="close" label={t('directions.end')} onPress={() => navigation.pop()} />
        </View>
        {distanceText && texts}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  column: { flex: 1, gap: SHAPE.shadowOffset },
});
