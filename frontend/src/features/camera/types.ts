import type { DerivedValue } from 'react-native-reanimated';

export interface ViewPose {
  /** Clockwise from true north. */
  headingDeg: number;
  pitchDeg: number;
  rollDeg: number;
}

/** Changes without a React render. Null until the first sensor sample. */
export type SharedPose = DerivedValue<ViewPose | null>;
