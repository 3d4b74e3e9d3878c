import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/contexts/adapters-context';
import { useSystemActions } from '@/hooks/use-system-actions';
import { logRejection } from '@/services/logger';
import { requestLocationAccess } from '../services/location-access';
import { useLocationStatus } from '../store';

/** The step that turns location on: the permission dialog, or the settings that are in the way. */
export function useLocationAction(): { label: string; onPress: () => void } {
  const { location } = useAdapters();
  const { openSettings } = useSystemActions();
  const { t } = useTranslation();
  const status = useLocationStatus();

  if (status === 'notAsked') {
    return {
      label: t('location.allow'),
      onPress: () => logRejection('requestLocationAccess', requestLocationAccess(location)),
    };
  }
  if (status === 'servicesOff') {
    return {
      label: t('common.settings'),
      onPress: () => logRejection('openServicesSettings', location.openServicesSettings()),
    };
  }
  return { label: t('common.settings'), onPress: openSettings };
}
