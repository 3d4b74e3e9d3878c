import type { Coordinate } from '@lookabout/domain';
import type { PermissionAdapter } from './permission';
import type { Unsubscribe } from './subscription';

export interface PositionFix extends Coordinate {
  accuracyM: number | null;
  timestampMs: number;
}

export type LocationAccuracy = 'balanced' | 'high';

export interface LocationAdapter extends PermissionAdapter {
  hasServicesEnabled: () => Promise<boolean>;
  /** Opens the nearest available settings page for the phone's location switch. */
  openServicesSettings: () => Promise<void>;
  /** After `onError` the subscription delivers no further fix. */
  watchPosition: (
    accuracy: LocationAccuracy,
    onFix: (fix: PositionFix) => void,
    onError: () => void,
  ) => Promise<Unsubscribe>;
}
