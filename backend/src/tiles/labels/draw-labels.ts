import { TILE_SIZE_PX, toRadians } from '@lookabout/domain';
import type { TileSurface } from '../draw-features';
import { setFont } from './label-font';
import type { Label } from './layout-labels';

const HALO_WIDTH_PX = 5.5;
/** Distance from the visual centre of mixed-case text down to its baseline. */
const BASELINE_OFFSET_EM = 0.32;

function drawGlyphs(
  { context, address }: TileSurface,
  { glyphs, style }: Label,
  method: 'strokeText' | 'fillText',
): void {
  const baselinePx = Math.round(style.fontSizePx * BASELINE_OFFSET_EM);
  for (const { character, x, y, angleDeg } of glyphs) {
    context.translate(x - address.x * TILE_SIZE_PX, y - address.y * TILE_SIZE_PX);
    context.rotate(toRadians(angleDeg));
    context[method](character, 0, baselinePx);
    context.resetTransform();
  }
}

export function drawLabels(surface: TileSurface, labels: Label[]): void {
  const { context, colors } = surface;
  context.textAlign = 'center';
  context.lineWidth = HALO_WIDTH_PX;
  context.lineJoin = 'round';
  context.setLineDash([]);
  for (const label of labels) {
    setFont(context, label.name.fontFamily, label.style.fontSizePx);
    context.strokeStyle = colors[label.style.haloColor];
    context.fillStyle = colors[label.style.color];
    drawGlyphs(surface, label, 'strokeText');
    drawGlyphs(surface, label, 'fillText');
  }
}
