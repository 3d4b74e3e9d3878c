import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../types';
import { FallbackBanner } from './FallbackBanner';
import { InstructionCard } from './InstructionCard';
import { NoPositionBanner } from './NoPositionBanner';
import { TurnBanner } from './TurnBanner';

export function TripBanner({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const { status, place, retryPlanning } = trip;
  switch (status.phase) {
    case 'noPosition':
      return <NoPositionBanner />;
    case 'farFromTown':
      return (
        <InstructionCard
          icon="bag-suitcase-outline"
          title={t('directions.far.title')}
          message={t('directions.far.message')}
        />
      );
    case 'planning':
    case 'replanning':
      return <InstructionCard title={t(`directions.${status.phase}`)} />;
    case 'onRoute':
      return <TurnBanner turns={status.progress.turns} placeTitle={place.title} />;
    case 'fallback':
      return (
        <FallbackBanner
          reason={status.reason}
          bearingDeg={status.progress.bearingDeg}
          onRetry={retryPlanning}
        />
      );
    case 'arrived':
      return (
        <InstructionCard icon="flag-checkered" tone="success" title={t('directions.arrived')} />
      );
  }
}
