import { useCallback, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, useStore } from 'zustand';
import type { SharedPose, ViewPose } from '../types';

/** Runs `selectValue` for each pose, and renders only when the identity of its result changes. */
export function usePoseSelector<Value>(
  pose: SharedPose,
  selectValue: (pose: ViewPose | null) => Value,
): Value {
  const [store] = useState(() => createStore<ViewPose | null>(() => null));
  const storePose = useCallback((value: ViewPose | null) => store.setState(value, true), [store]);
  useAnimatedReaction(
    () => pose.get(),
    (value) => scheduleOnRN(storePose, value),
  );
  return useStore(store, selectValue);
}
