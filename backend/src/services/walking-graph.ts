import {
  type Bounds,
  decodeWalkingGraph,
  encodeWalkingGraph,
  GRAPH_ENTRY_NAME,
  type WalkingGraph,
} from '@lookabout/domain';
import JSZip from 'jszip';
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

export async function readGraphArchive(content: Buffer): Promise<WalkingGraph> {
  const { files } = await JSZip.loadAsync(content);
  return decodeWalkingGraph(await files[GRAPH_ENTRY_NAME].async('uint8array'));
}
