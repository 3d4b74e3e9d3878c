import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationStatus } from '@/features/location';
import { InstructionCard } from './InstructionCard';

const APPEARANCES = {
  notAsked: { icon: 'map-marker-question-outline' },
  denied: { icon: 'map-marker-off-outline', tone: 'error' },
  servicesOff: { icon: 'crosshairs-off', tone: 'warning' },
  waiting: {},
} as const;

export function NoPositionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const status = useLocationStatus();
  if (status === 'available') return null;
  return (
    <InstructionCard
      {...APPEARANCES[status]}
      title={t(`directions.location.${status}.title`)}
      message={t(`directions.location.${status}.message`)}
    />
  );
}
