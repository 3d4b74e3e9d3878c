import { type Bounds, encodeWalkingGraph, GRAPH_ENTRY_NAME } from '@lookabout/domain';
import { createZipArchive } from '../core/zip';
import type { OsmExtract } from '../osm/extract';
import { buildWalkingGraph } from '../osm/graph/build-walking-graph';
import type { ArchiveContent } from './package-archives';

/** Equal arguments give equal bytes, so that phones do not download an unchanged graph again. */
export async function buildGraphArchive(
  extract: OsmExtract,
  bounds: Bounds,
): Promise<ArchiveContent> {
  const content = encodeWalkingGraph(buildWalkingGraph(extract, bounds));
  return { theme: null, content: await createZipArchive([{ path: GRAPH_ENTRY_NAME, content }]) };
}
