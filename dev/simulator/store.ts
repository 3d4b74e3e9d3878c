import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Unsubscribe } from '@/adapters/subscription';
import { INITIAL_SIMULATOR_STATE, SIMULATOR_KEY, type SimulatorState } from './state';

export const useSimulator = create<SimulatorState>()(
  persist(() => INITIAL_SIMULATOR_STATE, { name: SIMULATOR_KEY }),
);

// The panel and the phone run in separate frames, each with its own store.
const channel = new BroadcastChannel(SIMULATOR_KEY);
channel.onmessage = ({ data }: MessageEvent<Partial<SimulatorState>>) =>
  useSimulator.setState(data);

export function updateSimulator(changes: Partial<SimulatorState>): void {
  useSimulator.setState(changes);
  channel.postMessage(changes);
}

/** Calls `onChange` when one of the fields named in `keys` changes. */
export function watchSimulator(
  keys: (keyof SimulatorState)[],
  onChange: (state: SimulatorState) => void,
): Unsubscribe {
  return useSimulator.subscribe((state, previousState) => {
    if (keys.some((key) => state[key] !== previousState[key])) onChange(state);
  });
}

export function getSimulatedTimeMs(): number {
  return Date.now() + useSimulator.getState().clockOffsetMs;
}
