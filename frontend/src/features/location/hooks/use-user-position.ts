import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { PositionFix } from '@/adapters/location';
import { useLocationStore } from '../store';

/** The latest fix, or null. A screen without focus keeps its last value and so does not render. */
export function useUserPosition(): PositionFix | null {
  const [fix, setFix] = useState(() => useLocationStore.getState().fix);
  useFocusEffect(
    useCallback(() => {
      setFix(useLocationStore.getState().fix);
      return useLocationStore.subscribe((state) => setFix(state.fix));
    }, []),
  );
  return fix;
}
