import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, type BannerProps } from '@/components/Banner';
import { useLocationAction } from '../hooks/use-location-action';
import { useLocationStatus } from '../store';

const BANNERS = {
  notAsked: {
    icon: 'map-marker-question-outline',
    tone: 'primary',
    messageKey: 'location.explanation',
  },
  denied: { icon: 'map-marker-off-outline', tone: 'error', messageKey: 'location.turnOn' },
  servicesOff: { icon: 'crosshairs-off', tone: 'warning', messageKey: 'location.turnOn' },
  waiting: { icon: 'crosshairs-question', tone: 'primary', messageKey: 'location.waiting' },
} as const;

/** Says why there is no position, with the way to get one. */
export function LocationBanner({ style }: Pick<BannerProps, 'style'>): ReactElement | null {
  const { t } = useTranslation();
  const status = useLocationStatus();
  const action = useLocationAction();
  if (status === 'available') return null;

  const { icon, tone, messageKey } = BANNERS[status];
  return (
    <Banner
      icon={icon}
      tone={tone}
      message={t(messageKey)}
      action={status === 'waiting' ? undefined : action}
      style={style}
    />
  );
}
