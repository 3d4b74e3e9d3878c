import { createHash } from 'node:crypto';
import { THEME_NAMES, type ThemeName } from '@lookabout/domain';
import { and, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../core/database';
import { NotFoundError } from '../core/errors';
import { createZipArchive } from '../core/zip';
import { tiles, tileSets } from '../models/tile';
import { partitionTiles } from '../tiles/partition-tiles';
import type { BaseMap } from '../tiles/render-base-map';
import type { TileAddress } from '../tiles/tile-grid';
import type { Tile } from '../tiles/tile-renderer';
import { forEachInTimeSlices } from '../core/time-slices';
import type { ContentChange } from './content-transaction';
import { replaceArchives, type ArchiveContent } from './package-archives';

const TILE_SET_HASH_LENGTH = 16;
const INSERT_BATCH_SIZE = 200;

function getTilePath({ zoom, x, y }: TileAddress): string {
  return `${zoom}/${x}/${y}.png`;
}

function selectThemeTiles(baseMap: BaseMap, theme: ThemeName): Tile[] {
  return baseMap.tiles.filter((tile) => tile.theme === theme);
}

async function buildArchives(baseMap: BaseMap): Promise<ArchiveContent[]> {
  const archives: ArchiveContent[] = [];
  for (const theme of THEME_NAMES) {
    for (const partition of partitionTiles(selectThemeTiles(baseMap, theme))) {
      const entries = partition.map((tile) => ({ path: getTilePath(tile), content: tile.png }));
      archives.push({ theme, content: await createZipArchive(entries) });
    }
  }
  return archives;
}

async function computeTileSetHash(theme: ThemeName, themeTiles: Tile[]): Promise<string> {
  const hash = createHash('sha256').update(theme);
  await forEachInTimeSlices(themeTiles, (tile) => hash.update(getTilePath(tile)).update(tile.png));
  return hash.digest('hex').slice(0, TILE_SET_HASH_LENGTH);
}

async function insertTileSet(
  transaction: QueryExecutor,
  theme: ThemeName,
  themeTiles: Tile[],
): Promise<void> {
  const tileSetHash = await computeTileSetHash(theme, themeTiles);
  await transaction.insert(tileSets).values({ hash: tileSetHash, theme });

  const rows = themeTiles.map(({ zoom, x, y, png }) => ({ tileSetHash, zoom, x, y, png }));
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    await transaction.insert(tiles).values(rows.slice(start, start + INSERT_BATCH_SIZE));
  }
}

/** Replaces the tile archives and the single tiles. An unchanged `baseMap` keeps the version. */
export async function storeBaseMap(change: ContentChange, baseMap: BaseMap): Promise<void> {
  const hasChanged = await replaceArchives(change, 'tiles', await buildArchives(baseMap));
  if (!hasChanged) return;

  await change.transaction.delete(tileSets);
  for (const theme of THEME_NAMES) {
    await insertTileSet(change.transaction, theme, selectThemeTiles(baseMap, theme));
  }
}

/** Returns "/tiles/{hash}/{z}/{x}/{y}.png" with the hash of each theme, or null without tiles. */
export async function getTileUrlTemplates(
  executor: QueryExecutor,
): Promise<Record<ThemeName, string> | null> {
  const rows = await executor.select().from(tileSets);
  if (rows.length === 0) return null;
  const entries = rows.map(({ theme, hash }) => [theme, `/tiles/${hash}/{z}/{x}/{y}.png`]);
  return Object.fromEntries(entries) as Record<ThemeName, string>;
}

export async function getTilePng(
  executor: QueryExecutor,
  tileSetHash: string,
  address: TileAddress,
): Promise<Buffer> {
  const rows = await executor
    .select({ png: tiles.png })
    .from(tiles)
    .where(
      and(
        eq(tiles.tileSetHash, tileSetHash),
        eq(tiles.zoom, address.zoom),
        eq(tiles.x, address.x),
        eq(tiles.y, address.y),
      ),
    );
  if (rows.length === 0) {
    throw new NotFoundError(`Tile set "${tileSetHash}" has no tile ${getTilePath(address)}.`);
  }
  return rows[0].png;
}
