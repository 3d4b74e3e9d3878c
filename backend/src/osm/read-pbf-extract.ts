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
  return extract;
}
