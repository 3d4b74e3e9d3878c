import { useEffect, useState } from 'react';
import { useAdapters } from '@/contexts/adapters-context';
import { useIsScreenActive } from '@/hooks/use-is-screen-active';
import { logRejection } from '@/services/logger';

/** Reads the setting again whenever the screen becomes visible. */
export function useIsScreenReaderEnabled(): boolean {
  const { system } = useAdapters();
  const isScreenActive = useIsScreenActive();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    if (!isScreenActive) return;
    logRejection('system.isScreenReaderEnabled', system.isScreenReaderEnabled().then(setIsEnabled));
  }, [system, isScreenActive]);

  return isEnabled;
}
