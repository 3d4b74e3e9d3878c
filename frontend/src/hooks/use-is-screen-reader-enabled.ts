import { useEffect, useState } from 'react';
import { useAdapters } from '@/contexts/adapters-context';

export function useIsScreenReaderEnabled(): boolean {
  const { system } = useAdapters();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => system.watchScreenReader(setIsEnabled), [system]);
  return isEnabled;
}
