import { create } from 'zustand';
import type { PositionFix } from '@/adapters/location';
import type { PermissionStatus } from '@/adapters/permission';

export type LocationStatus = 'notAsked' | 'denied' | 'servicesOff' | 'waiting' | 'available';

interface LocationState {
  permission: PermissionStatus;
  hasServicesEnabled: boolean;
  /** Null unless the status is "available". */
  fix: PositionFix | null;
  isApproximate: boolean;
  /** Number of visible screens that need a high-accuracy position. */
  highAccuracyRequestCount: number;
}

export const useLocationStore = create<LocationState>()(() => ({
  permission: 'undetermined',
  hasServicesEnabled: true,
  fix: null,
  isApproximate: false,
  highAccuracyRequestCount: 0,
}));

function getLocationStatus({ permission, hasServicesEnabled, fix }: LocationState): LocationStatus {
  // With services off, iOS reports the permission as denied too.
  if (!hasServicesEnabled) return 'servicesOff';
  if (permission === 'undetermined') return 'notAsked';
  if (permission === 'denied') return 'denied';
  return fix ? 'available' : 'waiting';
}

export function useLocationStatus(): LocationStatus {
  return useLocationStore(getLocationStatus);
}

export function useIsPositionApproximate(): boolean {
  return useLocationStore((state) => state.fix !== null && state.isApproximate);
}
