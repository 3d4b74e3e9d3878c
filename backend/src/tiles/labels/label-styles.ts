import { MAX_TILE_ZOOM } from '@lookabout/domain';
import type { ColorRole } from '../tile-colors';

export interface LabelStyle {
  minZoom: number;
  maxZoom: number;
  /** A tile has two pixels per point. */
  fontSizePx: number;
  letterSpacingPx: number;
  isUppercase: boolean;
  color: ColorRole;
  haloColor: ColorRole;
  /** Least distance to another label with the same text. */
  repeatDistancePx: number;
}

const STREET_STYLE: LabelStyle = {
  minZoom: 15,
  maxZoom: MAX_TILE_ZOOM,
  fontSizePx: 21,
  letterSpacingPx: 0.2,
  isUppercase: false,
  color: 'label',
  haloColor: 'roadHalo',
  repeatDistancePx: 620,
};

const SETTLEMENT_STYLE: LabelStyle = {
  ...STREET_STYLE,
  color: 'districtLabel',
  haloColor: 'land',
  minZoom: 12,
};

const DISTRICT_STYLE: LabelStyle = {
  ...SETTLEMENT_STYLE,
  fontSizePx: 21,
  letterSpacingPx: 2,
  isUppercase: true,
};

const WATER_STYLE: LabelStyle = {
  ...STREET_STYLE,
  fontSizePx: 22,
  letterSpacingPx: 1.5,
  color: 'waterLabel',
  haloColor: 'water',
  repeatDistancePx: 900,
};

/** In descending priority: where two labels would overlap, the earlier kind is drawn. */
export const LABEL_STYLES = {
  city: { ...SETTLEMENT_STYLE, maxZoom: 13, fontSizePx: 34 },
  town: { ...SETTLEMENT_STYLE, maxZoom: 14, fontSizePx: 28 },
  village: { ...SETTLEMENT_STYLE, maxZoom: 15, fontSizePx: 24 },
  suburb: { ...DISTRICT_STYLE, minZoom: 13, maxZoom: 15 },
  neighbourhood: { ...DISTRICT_STYLE, minZoom: 15, maxZoom: 16, fontSizePx: 20 },
  bay: { ...WATER_STYLE, minZoom: 14 },
  river: { ...WATER_STYLE, minZoom: 12, fontSizePx: 24, letterSpacingPx: 3 },
  water: { ...WATER_STYLE, minZoom: 13 },
  majorRoad: { ...STREET_STYLE, minZoom: 14, fontSizePx: 22, haloColor: 'majorRoadHalo' },
  mediumRoad: { ...STREET_STYLE, minZoom: 14, fontSizePx: 22 },
  square: { ...STREET_STYLE, minZoom: 16 },
  pedestrianStreet: STREET_STYLE,
  minorRoad: STREET_STYLE,
  park: { ...STREET_STYLE, color: 'parkLabel', haloColor: 'park' },
  stream: { ...WATER_STYLE, minZoom: 16, fontSizePx: 20, haloColor: 'land' },
  path: { ...STREET_STYLE, minZoom: 16, repeatDistancePx: 900 },
} satisfies Record<string, LabelStyle>;

export type LabelKind = keyof typeof LABEL_STYLES;

const LABEL_KINDS = Object.keys(LABEL_STYLES);

/** Sorts the kind with the higher priority first. */
export function compareLabelKinds(first: LabelKind, second: LabelKind): number {
  return LABEL_KINDS.indexOf(first) - LABEL_KINDS.indexOf(second);
}
