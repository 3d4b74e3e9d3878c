import { groupBy, MIN_TILE_ZOOM, TILE_SIZE_PX } from '@lookabout/domain';
import type { SKRSContext2D } from '@napi-rs/canvas';
import type { MapFeature } from './map-features';
import { MAP_LAYERS, type FillLayer, type StrokeLayer } from './map-layers';
import type { TileColors } from './tile-colors';
import { getWorldSizePx, type TileAddress } from './tile-grid';

export interface TileSurface {
  context: SKRSContext2D;
  address: TileAddress;
  colors: TileColors;
}

/** Converts to tile pixels here: the canvas's 32-bit transform is too coarse for world pixels. */
function traceFeature({ context, address }: TileSurface, feature: MapFeature): void {
  const worldSizePx = getWorldSizePx(address.zoom);
  context.beginPath();
  for (const path of feature.paths) {
    path.forEach((point, index) => {
      const x = point.x * worldSizePx - address.x * TILE_SIZE_PX;
      const y = point.y * worldSizePx - address.y * TILE_SIZE_PX;
      if (index === 0) context.moveTo(x, y);
      else context.lineTo(x, y);
    });
  }
}

function drawFillLayer(surface: TileSurface, layer: FillLayer, features: MapFeature[]): void {
  const { context, address, colors } = surface;
  if (address.zoom < layer.minZoom || address.zoom > layer.maxZoom) return;

  context.fillStyle = colors[layer.color];
  for (const feature of features) {
    traceFeature(surface, feature);
    context.fill('evenodd');
  }
}

function drawStrokeLayer(surface: TileSurface, layer: StrokeLayer, features: MapFeature[]): void {
  const { context, address, colors } = surface;
  const widthPx = layer.widthsPx[address.zoom - MIN_TILE_ZOOM];
  if (widthPx === 0) return;

  context.strokeStyle = colors[layer.color];
  context.lineWidth = widthPx;
  context.lineCap = layer.lineCap;
  context.lineJoin = 'round';
  context.setLineDash(layer.dashPx);
  for (const feature of features) {
    traceFeature(surface, feature);
    context.stroke();
  }
}

export function drawFeatures(surface: TileSurface, features: MapFeature[]): void {
  surface.context.fillStyle = surface.colors.land;
  surface.context.fillRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);

  const featuresByKind = groupBy(features, (feature) => feature.kind);
  for (const layer of MAP_LAYERS) {
    const layerFeatures = featuresByKind
      .get(layer.kind)
      ?.filter(({ level }) => level === layer.level);
    if (!layerFeatures?.length) continue;
    if (layer.type === 'fill') drawFillLayer(surface, layer, layerFeatures);
    else drawStrokeLayer(surface, layer, layerFeatures);
  }
}
