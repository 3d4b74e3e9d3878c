import type { CatalogPlace } from '@lookabout/domain';
import type { DerivedValue } from 'react-native-reanimated';

export interface ViewPose {
  /** Clockwise from true north. */
  headingDeg: number;
  pitchDeg: number;
  rollDeg: number;
}

/** Changes without a React render. Null until the first sensor sample. */
export type SharedPose = DerivedValue<ViewPose | null>;

export type Side = 'left' | 'right';
export type Direction = Side | 'ahead';

/** A place as seen from one position. */
export interface Marker {
  place: CatalogPlace;
  distanceM: number;
  bearingDeg: number;
  /** Index of the label's row, counted up from the horizon. Null for a member of a group. */
  row: number | null;
}

/** What the overlay shows at one pose. */
export type OverlayView =
  | { kind: 'noPose' | 'phoneFlat' | 'noneInRadius' }
  | { kind: 'noneInView'; turnSide: Side }
  | {
      kind: 'markers';
      /** Nearest first. */
      markers: Marker[];
      /** Includes the places beyond `MAX_MARKER_COUNT`. */
      inViewCount: number;
    };
