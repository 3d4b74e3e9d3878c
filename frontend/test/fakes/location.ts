import type { Coordinate } from '@lookabout/domain';
import { TOWN_CENTER } from '@lookabout/domain/test';
import type { ClockAdapter } from '@/adapters/clock';
import type { LocationAccuracy, PositionFix } from '@/adapters/location';
import type { PermissionStatus } from '@/adapters/permission';
import { createEmitter } from './emitter';
import { createFakePermission } from './permission';

const DEFAULT_ACCURACY_M = 5;

type Position = Coordinate & Partial<PositionFix>;

export interface FakeLocationOptions {
  /** Null delivers no fix. */
  position?: Position | null;
  locationPermission?: PermissionStatus;
  hasLocationServices?: boolean;
}

export function createFakeLocation(
  clock: ClockAdapter,
  {
    position = TOWN_CENTER,
    locationPermission = 'granted',
    hasLocationServices = true,
  }: FakeLocationOptions,
) {
  const fixes = createEmitter<PositionFix>();
  const errors = createEmitter<void>();
  let requestedAccuracy: LocationAccuracy | null = null;
  const buildFix = (fields: Position): PositionFix => ({
    accuracyM: DEFAULT_ACCURACY_M,
    timestampMs: clock.getTimeMs(),
    ...fields,
  });

  return {
    ...createFakePermission(locationPermission),
    hasServicesEnabled: async () => hasLocationServices,
    openServicesSettings: jest.fn(async () => {}),
    async watchPosition(
      accuracy: LocationAccuracy,
      onFix: (fix: PositionFix) => void,
      onError: () => void,
    ) {
      requestedAccuracy = accuracy;
      const subscriptions = [fixes.subscribe(onFix), errors.subscribe(onError)];
      if (position) onFix(buildFix(position));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    setPosition(newPosition: Position) {
      position = newPosition;
      return fixes.emit(buildFix(position));
    },
    /** As on Android, no event reports the change. */
    setServicesEnabled(isEnabled: boolean) {
      hasLocationServices = isEnabled;
    },
    emitError: errors.emit,
    getRequestedAccuracy: () => requestedAccuracy,
    getSubscriptionCount: fixes.getListenerCount,
  };
}
