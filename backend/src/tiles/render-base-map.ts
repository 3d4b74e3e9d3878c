import {
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  THEME_NAMES,
  TILE_SIZE_PX,
  type Bounds,
} from '@lookabout/domain';
import { pMapIterable } from 'p-map';
import { LimitExceededError } from '../core/errors';
import type { ProgressListener } from '../core/progress';
import type { OsmExtract } from '../osm/extract';
import { createBoxSearch, expandBox, mergeBoxes, scaleBox, type BoxSearch } from './boxes';
import { collectLabelSources } from './labels/label-sources';
import { layOutLabels, type Label } from './labels/layout-labels';
import { collectMapFeatures, type MapFeature } from './map-features';
import {
  countTiles,
  getMercatorBox,
  getTileRange,
  getWorldSizePx,
  listTileAddresses,
  type TileAddress,
  type TileRange,
} from './tile-grid';
import { createTileRenderer, type Tile, type TileContent } from './tile-renderer';

/** About 200 MB, which leaves space for photos within the phone's storage cap. */
const MAX_TILES_PER_THEME = 20_000;
/** Exceeds half the widest line, which reaches into a tile that its centre line misses. */
const TILE_BUFFER_PX = 20;
/** The next tiles are drawn while the thread pool encodes the previous ones. */
const CONCURRENT_ADDRESS_COUNT = 3;
const PROGRESS_STAGE = 'Drawing the map';

export interface BaseMap {
  /** Of both themes, in ascending order of zoom. */
  tiles: Tile[];
}

function listTileRanges(bounds: Bounds): TileRange[] {
  return Array.from({ length: MAX_TILE_ZOOM - MIN_TILE_ZOOM + 1 }, (_, index) =>
    getTileRange(bounds, MIN_TILE_ZOOM + index),
  );
}

function countTilesPerTheme(bounds: Bounds): number {
  return listTileRanges(bounds).reduce((sum, range) => sum + countTiles(range), 0);
}

export function assertTileCount(bounds: Bounds): void {
  const tileCount = countTilesPerTheme(bounds);
  if (tileCount <= MAX_TILES_PER_THEME) return;
  throw new LimitExceededError(
    `The area needs ${tileCount.toLocaleString('en')} map tiles, and the limit is ` +
      `${MAX_TILES_PER_THEME.toLocaleString('en')}. Import it with smaller bounds.`,
  );
}

function findTileContent(
  address: TileAddress,
  searchFeatures: BoxSearch<MapFeature>,
  searchLabels: BoxSearch<Label>,
): TileContent {
  const { zoom, x, y } = address;
  const tileBoxPx = scaleBox({ minX: x, minY: y, maxX: x + 1, maxY: y + 1 }, TILE_SIZE_PX);
  const bufferedBoxPx = expandBox(tileBoxPx, TILE_BUFFER_PX);
  return {
    address,
    features: searchFeatures(scaleBox(bufferedBoxPx, 1 / getWorldSizePx(zoom))),
    labels: searchLabels(tileBoxPx),
  };
}

/** Renders the tiles that cover `bounds` and a margin. Equal arguments give equal bytes. */
export async function renderBaseMap(
  extract: OsmExtract,
  bounds: Bounds,
  onProgress: ProgressListener,
): Promise<BaseMap> {
  assertTileCount(bounds);
  const ranges = listTileRanges(bounds);
  const totalCount = countTilesPerTheme(bounds) * THEME_NAMES.length;
  onProgress({ stage: PROGRESS_STAGE, completedCount: 0, totalCount });

  const mapBox = ranges.map(getMercatorBox).reduce(mergeBoxes);
  const features = await collectMapFeatures(extract, mapBox);
  const labelSources = await collectLabelSources(extract, features);
  const searchFeatures = createBoxSearch(features);
  const renderers = THEME_NAMES.map(createTileRenderer);

  const tiles: Tile[] = [];
  for (const range of ranges) {
    const searchLabels = createBoxSearch(await layOutLabels(labelSources, features, range));
    const renderThemes = (address: TileAddress): Promise<Tile[]> => {
      const content = findTileContent(address, searchFeatures, searchLabels);
      return Promise.all(renderers.map((renderTile) => renderTile(content)));
    };
    const tileGroups = pMapIterable(listTileAddresses(range), renderThemes, {
      concurrency: CONCURRENT_ADDRESS_COUNT,
    });
    for await (const tileGroup of tileGroups) {
      tiles.push(...tileGroup);
      onProgress({ stage: PROGRESS_STAGE, completedCount: tiles.length, totalCount });
    }
  }
  return { tiles };
}
