import { MAX_TILE_ZOOM, TILE_SIZE_PX, type MercatorPoint } from '@lookabout/domain';
import { forEachInTimeSlices } from '../../core/time-slices';
import { computeBox, containsBox, expandBox, scaleBox, type Box } from '../boxes';
import type { MapFeature } from '../map-features';
import { Polyline } from '../polyline';
import { getWorldSizePx, type TileRange } from '../tile-grid';
import { CollisionGrid } from './collision-grid';
import type { Glyph } from './glyph';
import { measureText, type LabelName } from './label-font';
import type { LabelSource } from './label-sources';
import { LABEL_STYLES, type LabelStyle } from './label-styles';
import { layOutAlongLine, listAnchorDistancesPx } from './line-layout';
import { layOutAtPoint } from './point-layout';

interface Density {
  /** Radius around a glyph that other labels leave free. */
  glyphRadiusEm: number;
  /** Fraction of a label that must lie on its line. The rest overhangs the ends. */
  minFractionOnLine: number;
  minAreaSizePx: number;
}

const DEFAULT_DENSITY: Density = { glyphRadiusEm: 0.95, minFractionOnLine: 0.9, minAreaSizePx: 48 };
/** No higher zoom can show a name that does not fit at this one. */
const MAX_ZOOM_DENSITY: Density = {
  glyphRadiusEm: 0.6,
  minFractionOnLine: 0.75,
  minAreaSizePx: 36,
};

/** The water-coloured halo of a river's name would interrupt a bridge within this distance. */
const BRIDGE_RADIUS_PX = 12;

export interface Label {
  name: LabelName;
  style: LabelStyle;
  glyphs: Glyph[];
  /** In world pixels, including the halo. */
  box: Box;
}

/** Accepts labels one by one, unless they overlap or repeat an accepted one. */
class LabelLayout {
  readonly labels: Label[] = [];
  private readonly glyphGrid = new CollisionGrid();
  private readonly bridgeGrid = new CollisionGrid();
  private readonly anchorsByText = new Map<string, MercatorPoint[]>();
  private readonly worldSizePx: number;
  private readonly mapBoxPx: Box;
  private readonly density: Density;

  constructor(range: TileRange) {
    this.worldSizePx = getWorldSizePx(range.zoom);
    this.mapBoxPx = scaleBox(range, TILE_SIZE_PX);
    this.density = range.zoom === MAX_TILE_ZOOM ? MAX_ZOOM_DENSITY : DEFAULT_DENSITY;
  }

  addBridge(points: MercatorPoint[]): void {
    const linePx = new Polyline(points).scaleBy(this.worldSizePx);
    for (let distancePx = 0; distancePx <= linePx.length; distancePx += BRIDGE_RADIUS_PX) {
      this.bridgeGrid.addCircle({ ...linePx.getPointAt(distancePx), radiusPx: BRIDGE_RADIUS_PX });
    }
  }

  addSource(source: LabelSource): void {
    if (source.geometry instanceof Polyline) this.addLineLabels(source, source.geometry);
    else this.addPointLabel(source, source.geometry);
  }

  private addPointLabel(source: LabelSource, { x, y }: MercatorPoint): void {
    const { kind, name, size } = source;
    if (size !== null && size * this.worldSizePx < this.density.minAreaSizePx) return;

    const anchorPx = { x: x * this.worldSizePx, y: y * this.worldSizePx };
    if (!this.isUsableAnchor(source, anchorPx)) return;
    this.addLabelIfFree(source, anchorPx, layOutAtPoint(name, LABEL_STYLES[kind], anchorPx));
  }

  private addLineLabels(source: LabelSource, line: Polyline): void {
    const linePx = line.scaleBy(this.worldSizePx);
    const text = measureText(source.name, LABEL_STYLES[source.kind]);
    const requiredLengthPx = text.widthPx * this.density.minFractionOnLine;
    for (const distancePx of listAnchorDistancesPx(linePx.length, requiredLengthPx)) {
      const anchorPx = linePx.getPointAt(distancePx);
      if (!this.isUsableAnchor(source, anchorPx)) continue;
      const glyphs = layOutAlongLine(text, linePx, distancePx);
      if (glyphs) this.addLabelIfFree(source, anchorPx, glyphs);
    }
  }

  private isUsableAnchor({ kind, name }: LabelSource, anchorPx: MercatorPoint): boolean {
    const isRepetition = this.anchorsByText
      .get(name.text)
      ?.some(
        ({ x, y }) =>
          Math.hypot(x - anchorPx.x, y - anchorPx.y) < LABEL_STYLES[kind].repeatDistancePx,
      );
    return !isRepetition && containsBox(this.mapBoxPx, computeBox([anchorPx]));
  }

  private addLabelIfFree(
    { kind, name }: LabelSource,
    anchorPx: MercatorPoint,
    glyphs: Glyph[],
  ): void {
    const style = LABEL_STYLES[kind];
    const box = expandBox(computeBox(glyphs), style.fontSizePx);
    if (!containsBox(this.mapBoxPx, box)) return;

    const radiusPx = style.fontSizePx * this.density.glyphRadiusEm;
    const circles = glyphs.map(({ x, y }) => ({ x, y, radiusPx }));
    if (circles.some((circle) => this.glyphGrid.hasCollision(circle))) return;
    if (kind === 'river' && circles.some((circle) => this.bridgeGrid.hasCollision(circle))) return;

    for (const circle of circles) this.glyphGrid.addCircle(circle);
    this.anchorsByText.set(name.text, [...(this.anchorsByText.get(name.text) ?? []), anchorPx]);
    this.labels.push({ name, style, glyphs, box });
  }
}

/**
 * Lays out `sources`, which are in descending priority, once for all tiles of `range`. Adjacent
 * tiles draw the same glyphs, so a label crosses their edge intact.
 */
export async function layOutLabels(
  sources: LabelSource[],
  features: MapFeature[],
  range: TileRange,
): Promise<Label[]> {
  const layout = new LabelLayout(range);
  const bridges = features.filter(({ level }) => level === 'bridge');
  for (const points of bridges.flatMap(({ paths }) => paths)) layout.addBridge(points);
  await forEachInTimeSlices(sources, (source) => {
    const { minZoom, maxZoom } = LABEL_STYLES[source.kind];
    if (range.zoom >= minZoom && range.zoom <= maxZoom) layout.addSource(source);
  });
  return layout.labels;
}
