import { createReadStream } from 'node:fs';
import type { TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import {
  addElement,
  createExtract,
  type OsmElement,
  type OsmExtract,
  type OsmTags,
} from './extract';

type PbfElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: OsmElement['type']; ref: number; role: string }[] }
);
type PbfHeader = { type: undefined };

/** Shared by the untagged nodes, which are most of an extract. */
const EMPTY_TAGS: OsmTags = Object.freeze({});

/** Mappers leave a few untagged elements behind. */
const MAX_ORPHAN_COUNT = 20;

/** `OSMTransform` throws inside stream callbacks, where no caller can catch the error. */
class PbfParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (cause) {
      callback(new Error('a data block is corrupt or not zlib-compressed', { cause }));
    }
  }

  override _flush(callback: TransformCallback): void {
    try {
      super._flush(callback);
    } catch (cause) {
      callback(new Error('the file is truncated', { cause }));
    }
  }
}

function toOsmElement(element: PbfElement): OsmElement {
  const { id, tags = EMPTY_TAGS } = element;
  switch (element.type) {
    case 'node':
      return { type: 'node', id, lat: element.lat, lon: element.lon, tags };
    case 'way':
      return { type: 'way', id, nodeIds: element.refs, tags };
    case 'relation': {
      const members = element.members.map(({ type, ref, role }) => ({ type, id: ref, role }));
      return { type: 'relation', id, members, tags };
    }
  }
}

/**
 * PBF has no end marker, and stores nodes, then ways, then relations. A file that ends at an
 * earlier block has no relations, and untagged elements that are part of nothing.
 */
function isTruncated({ nodes, ways, relations }: OsmExtract): boolean {
  if (relations.size > 0) return false;
  const wayNodeIds = new Set([...ways.values()].flatMap((way) => way.nodeIds));
  const unreferencedNodes = [...nodes.values()].filter((node) => !wayNodeIds.has(node.id));
  const orphans = [...unreferencedNodes, ...ways.values()].filter(
    ({ tags }) => Object.keys(tags).length === 0,
  );
  return orphans.length > MAX_ORPHAN_COUNT;
}

export async function readPbfExtract(filePath: string): Promise<OsmExtract> {
  const extract = createExtract();
  const addBlocks = async (blocks: AsyncIterable<(PbfElement | PbfHeader)[]>): Promise<void> => {
    for await (const block of blocks) {
      for (const item of block) {
        if (item.type) addElement(extract, toOsmElement(item));
      }
    }
  };
  await pipeline(createReadStream(filePath), new PbfParser(), addBlocks);
  if (isTruncated(extract)) throw new Error('the file is truncated, or its relations were removed');
  return extract;
}
