import { act } from '@testing-library/react-native';

/** The listeners of one native event. `emit` resolves once React has rendered the result. */
export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async emit(value: Value) {
      await act(async () => [...listeners].forEach((listener) => listener(value)));
    },
    getListenerCount: () => listeners.size,
  };
}
