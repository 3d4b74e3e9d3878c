import { useEffect, useState } from 'react';
import type { PositionFix } from '@/adapters/location';
import { useAdapters } from '@/contexts/adapters-context';
import { useDeviceState } from '@/services/device-state';
import { logRejection } from '@/services/logger';
import { refreshLocationAccess } from '../services/location-access';
import { isApproximateFix } from '../services/position-quality';
import { useLocationStore } from '../store';

const POLL_INTERVAL_MS = 3000;

/** No event reports that a fix has aged, nor on Android that location services were turned off. */
function useLocationPolling(isEnabled: boolean): void {
  const { clock, location } = useAdapters();
  useEffect(() => {
    if (!isEnabled) return;
    const pollLocation = (): void => {
      useLocationStore.setState(({ fix }) => ({
        isApproximate: fix !== null && isApproximateFix(fix, clock.getTimeMs()),
      }));
      logRejection('refreshLocationAccess', refreshLocationAccess(location));
    };
    pollLocation();
    const timer = setInterval(pollLocation, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, location, isEnabled]);
}

function usePositionSubscription(isEnabled: boolean): void {
  const { clock, location } = useAdapters();
  const accuracy = useLocationStore((state) =>
    state.highAccuracyRequestCount > 0 ? 'high' : 'balanced',
  );
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isEnabled) return;
    let isSubscribed = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const storeFix = (fix: PositionFix): void => {
      if (isSubscribed)
        useLocationStore.setState({ fix, isApproximate: isApproximateFix(fix, clock.getTimeMs()) });
    };
    const scheduleRetry = (): void => {
      retryTimer ??= setTimeout(() => setRetryCount(retryCount + 1), POLL_INTERVAL_MS);
    };

    const subscription = location
      .watchPosition(accuracy, storeFix, scheduleRetry)
      .catch(scheduleRetry);
    return () => {
      isSubscribed = false;
      clearTimeout(retryTimer);
      void subscription.then((unsubscribe) => unsubscribe?.());
    };
  }, [clock, location, isEnabled, accuracy, retryCount]);
}

/** Keeps the location store current while the app is in the foreground. Mounted once. */
export function useLocationTracking(): void {
  const isForeground = useDeviceState((state) => state.isForeground);
  const hasAccess = useLocationStore(
    (state) => state.permission === 'granted' && state.hasServicesEnabled,
  );
  useLocationPolling(isForeground);
  usePositionSubscription(isForeground && hasAccess);
}
