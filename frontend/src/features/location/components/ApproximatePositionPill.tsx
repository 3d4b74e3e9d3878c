import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/Pill';
import { useIsPositionApproximate } from '../store';

export function ApproximatePositionPill(): ReactElement | null {
  const { t } = useTranslation();
  return useIsPositionApproximate() ? (
    <Pill icon="map-marker-radius-outline" label={t('location.approximate')} />
  ) : null;
}
