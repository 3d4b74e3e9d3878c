import type { LocationAdapter } from '@/adapters/location';
import { useLocationStore } from '../store';

/** Reads permission and service state, and clears `fix` when either is off. */
export async function refreshLocationAccess(location: LocationAdapter): Promise<void> {
  const [permission, hasServicesEnabled] = await Promise.all([
    location.getPermission(),
    location.hasServicesEnabled(),
  ]);
  const hasAccess = permission === 'granted' && hasServicesEnabled;
  useLocationStore.setState((state) => ({
    permission,
    hasServicesEnabled,
    fix: hasAccess ? state.fix : null,
  }));
}

export async function requestLocationAccess(location: LocationAdapter): Promise<void> {
  await location.requestPermission();
  await refreshLocationAccess(location);
}
