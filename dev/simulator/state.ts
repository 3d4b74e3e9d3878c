import type { Coordinate } from '@lookabout/domain';
import type { DevicePose } from '@lookabout/frontend/test/fakes/device-rotation';
import type { Connection } from '@lookabout/frontend/test/fakes/network-states';
import type { PermissionStatus } from '@/adapters/permission';
import { SAMPLE_TOWN } from '../sample-town/town';

/** Name of the localStorage item that holds the state, and of the channel that carries its changes. */
export const SIMULATOR_KEY = 'simulator';
/** Name of the localStorage item that overrides `EXPO_PUBLIC_API_URL`. */
export const API_URL_KEY = 'apiUrl';

/** `headingDeg` is measured from true north. */
export interface SimulatorState extends DevicePose {
  position: Coordinate;
  movement: 'none' | 'forward' | 'route';
  fixQuality: 'precise' | 'approximate' | 'none';
  connection: Connection;
  locationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  hasLocationServices: boolean;
  hasCompass: boolean;
  hasCamera: boolean;
  hasScreenReader: boolean;
  clockOffsetMs: number;
  timeZone: string;
}

export const INITIAL_SIMULATOR_STATE: SimulatorState = {
  position: SAMPLE_TOWN.startPosition,
  movement: 'none',
  fixQuality: 'precise',
  headingDeg: SAMPLE_TOWN.startHeadingDeg,
  pitchDeg: 0,
  rollDeg: 0,
  connection: 'wifi',
  locationPermission: 'granted',
  cameraPermission: 'granted',
  hasLocationServices: true,
  hasCompass: true,
  hasCamera: true,
  hasScreenReader: false,
  clockOffsetMs: 0,
  timeZone: SAMPLE_TOWN.timeZone,
};
