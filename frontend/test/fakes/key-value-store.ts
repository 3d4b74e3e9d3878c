import type { KeyValueStore } from '@/adapters/key-value-store';

export function createFakeKeyValueStore(initialItems: Record<string, string> = {}): KeyValueStore {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
}
