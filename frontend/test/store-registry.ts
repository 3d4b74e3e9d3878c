import type { StoreApi } from 'zustand';

const stores = new Set<StoreApi<unknown>>();

export function registerStore(store: StoreApi<unknown>) {
  stores.add(store);
  return store;
}

/** Returns every zustand store to the state that it has when the app's process starts. */
export function resetStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
