import { MINUTE_MS } from '@lookabout/domain';
import { useEffect } from 'react';
import { useAdapters } from '@/contexts/adapters-context';
import { useDeviceState } from '@/services/device-state';

/** Keeps `useDeviceState` current. Mounted once. */
export function useDeviceStateUpdates(): void {
  const { clock, lifecycle, network } = useAdapters();
  const isForeground = useDeviceState((state) => state.isForeground);

  useEffect(() => network.watchState((state) => useDeviceState.setState(state)), [network]);

  useEffect(
    () =>
      lifecycle.watchForeground((isNowForeground) =>
        useDeviceState.setState({ isForeground: isNowForeground }),
      ),
    [lifecycle],
  );

  useEffect(() => {
    if (!isForeground) return;
    let timer: ReturnType<typeof setTimeout>;
    const updateTime = (): void => {
      const minuteTimeMs = clock.getTimeMs();
      useDeviceState.setState({ minuteTimeMs });
      timer = setTimeout(updateTime, MINUTE_MS - (minuteTimeMs % MINUTE_MS));
    };
    updateTime();
    return () => clearTimeout(timer);
  }, [clock, isForeground]);
}
