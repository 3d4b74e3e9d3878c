import { computeDistanceM, formatDistance, type Coordinate } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useContent } from '@/features/content';
import type { CatalogPlace } from '@/features/places';
import { MAX_RADIUS_M } from '@/features/settings';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { preventLineBreaks } from '@/services/prevent-line-breaks';
import { RADIUS_STEP_M } from '../../constants';
import { findNearestPlace } from '../../services/find-nearest-place';
import { HintCard } from './HintCard';

export interface EmptyRadiusHintProps {
  origin: Coordinate;
  places: CatalogPlace[];
  radiusM: number;
  onRadiusChange: (radiusM: number) => void;
  onClearFilter: () => void;
}

/** Offers the smallest change that brings a place within the radius. */
export function EmptyRadiusHint({
  origin,
  places,
  radiusM,
  onRadiusChange,
  onClearFilter,
}: EmptyRadiusHintProps): ReactElement {
  const navigation = useAppNavigation();
  const { t, i18n } = useTranslation();
  const town = useContent((content) => content.town);
  const townCenter = town?.center;
  const nearestPlace = findNearestPlace(places, origin);

  if (!nearestPlace) {
    return (
      <HintCard icon="filter-outline" title={t('places.noMatch')} message={t('camera.noMatchHint')}>
        <Button isCompact label={t('places.clearFilters')} onPress={onClearFilter} />
      </HintCard>
    );
  }

  const nearestDistanceM = computeDistanceM(origin, nearestPlace);
  const requiredRadiusM = Math.ceil(nearestDistanceM / RADIUS_STEP_M) * RADIUS_STEP_M;
  const formatValues = (distanceM: number): { distance: string } => ({
    distance: preventLineBreaks(formatDistance(distanceM, i18n.language)),
  });
  return (
    <HintCard
      icon="radar"
      title={t('camera.nothingWithin', formatValues(radiusM))}
      message={t('camera.nearestPlace', formatValues(nearestDistanceM))}
    >
      {requiredRadiusM <= MAX_RADIUS_M && (
        <Button
          isCompact
          label={t('camera.widenRadius', formatValues(requiredRadiusM))}
          onPress={() => onRadiusChange(requiredRadiusM)}
        />
      )}
      {requiredRadiusM > MAX_RADIUS_M && townCenter && (
        <Button
          isCompact
          label={t('camera.lookAroundTown', { townName: town.name })}
          onPress={() => navigation.navigate('LookAround', { origin: townCenter })}
        />
      )}
    </HintCard>
  );
}
