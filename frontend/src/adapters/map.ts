import type { Coordinate } from '@lookabout/domain';
import type { ComponentType, ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Theme } from '@/constants/theme';

// Every length in this file is in points.

export const ROUTE_WIDTHS = { line: 6, casing: 10 } as const;
export const HEADING_CONE = { length: 52, halfAngleDeg: 30 } as const;
/** The logo stands in the lower left corner. Its height includes its margins. */
export const GOOGLE_LOGO_HEIGHT = 40;

/** North is always up. */
export interface MapCamera {
  /** At the centre of the whole view, whatever covers it. */
  center: Coordinate;
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** A box below a marker, at least as wide as its text. A press on it is a press on the marker. */
interface MarkerCaption extends MapSize {
  /** Distance from the marker's centre down to the box. */
  offsetY: number;
  content: ReactElement;
}

export interface MapMarker {
  id: string;
  /** Must change with the appearance of `content` and `caption`, which the Google map draws only once. */
  contentKey?: string;
  coordinate: Coordinate;
  /** Edge length of the square, centred on `coordinate`, that holds `content` and takes presses. */
  size: number;
  zIndex: number;
  content: ReactElement;
  caption?: MarkerCaption;
  /** Omitted for a decorative marker. */
  label?: string;
  onPress?: () => void;
}

export interface HeadingCone {
  coordinate: Coordinate;
  /** Clockwise from true north. Null hides the cone. */
  headingDeg: SharedValue<number | null>;
}

/** The props that the Google map and the fallback map share. */
export interface MapProps {
  /** The initial camera, and from then on the last value of `onCameraChange`. */
  camera: MapCamera;
  /** Each new value starts an animation to it. */
  targetCamera: MapCamera | null;
  maxZoom: number;
  size: MapSize;
  theme: Theme;
  tileUrlTemplate: string | null;
  markers: MapMarker[];
  headingCone: HeadingCone | null;
  /** At least two coordinates. */
  route: Coordinate[] | null;
  /** Called when the camera comes to rest, and at most a few times a second before that. */
  onCameraChange: (camera: MapCamera) => void;
  /** Called when the user starts to pan or zoom. */
  onUserGesture: () => void;
  onPress?: () => void;
  onLongPress?: (coordinate: Coordinate) => void;
}

export interface GoogleMapProps extends MapProps {
  /** Height of what covers the map's lower edge. Google's logo stays above it. */
  bottomPadding: number;
  onReady: () => void;
  /** Called when the base map has been drawn. */
  onLoad: () => void;
}

export type MapComponent = ComponentType<GoogleMapProps>;
