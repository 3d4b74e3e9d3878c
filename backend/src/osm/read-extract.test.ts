import { truncate } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { ExtractBuilder } from '../../test/extract-builder';
import { writeTemporaryFiles } from '../../test/temporary-files';
import { InvalidInputError } from '../core/errors';
import { readExtract } from './read-extract';

/** Encodes a Protocol Buffers field whose value or length is below 128. */
function encodeField(fieldNumber: number, value: number | Buffer | number[]): number[] {
  return typeof value === 'number'
    ? [fieldNumber * 8, value]
    : [fieldNumber * 8 + 2, value.length, ...value];
}

function encodeBlock(type: string, message: number[]): number[] {
  const blob = encodeField(3, deflateSync(Buffer.from(message)));
  const header = [...encodeField(1, Buffer.from(type)), ...encodeField(3, blob.length)];
  return [0, 0, 0, header.length, ...header, ...blob];
}

function encodeNodeBlock(nodeId: number): number[] {
  const stringTable = encodeField(1, encodeField(1, []));
  const nodeGroup = encodeField(2, encodeField(1, encodeField(1, nodeId * 2)));
  return encodeBlock('OSMData', [...stringTable, ...nodeGroup]);
}

/** Returns a PBF file with untagged nodes at 0, 0. */
function buildPbf(...nodeIds: number[]): Buffer {
  return Buffer.from([...encodeBlock('OSMHeader', []), ...nodeIds.flatMap(encodeNodeBlock)]);
}

async function readContent(content: string | Buffer) {
  return readExtract(await writeTemporaryFiles({ 'town.osm': content }));
}

describe('XML', () => {
  it('reads nodes, ways, relations and their tags', async () => {
    const builder = new ExtractBuilder();
    builder.addRelation(
      { outer: [builder.addRectangle([0, 0], [9, 9])] },
      { name: 'Brück & <Tor>' },
    );

    expect(await readContent(builder.toXml())).toEqual(builder.extract);
  });

  it('skips an element that an editor marked as deleted', async () => {
    const extract = await readContent(
      '<osm><node id="-1" lat="1" lon="2"/><node id="2" action="delete"/></osm>',
    );

    expect([...extract.nodes.keys()]).toEqual([-1]);
  });

  it('keeps the tags of a node that is repeated without them', async () => {
    const extract = await readContent(
      '<osm><node id="1" lat="1" lon="2"><tag k="a" v="b"/></node><node id="1" lat="1" lon="2"/></osm>',
    );

    expect(extract.nodes.get(1)?.tags).toEqual({ a: 'b' });
  });
});

describe('PBF', () => {
  it('is recognized by its content', async () => {
    const extract = await readContent(buildPbf(7));

    expect([...extract.nodes.values()]).toEqual([
      { type: 'node', id: 7, lat: 0, lon: 0, tags: {} },
    ]);
  });

  it('is refused above the size limit', async () => {
    const filePath = await writeTemporaryFiles({ 'town.osm.pbf': buildPbf(7) });
    await truncate(filePath, 60_000_001);

    await expect(readExtract(filePath)).rejects.toThrow('exceeds the limit of 60 MB');
  });
});

describe('invalid files', () => {
  it.each([
    ['an empty file', '', 'empty'],
    ['truncated PBF', buildPbf(7).subarray(0, -3), 'truncated'],
    ['PBF that ends after its node blocks', buildPbf(...Array(30).keys()), 'truncated'],
    ['corrupt PBF', Buffer.concat([buildPbf(7).subarray(0, -8), Buffer.alloc(8, 255)]), 'corrupt'],
    ['truncated XML', '<osm><node id="1" lat="1" lon="2"/>', 'unclosed tag'],
    [
      'an aborted Overpass query',
      '<osm><node id="1" lat="1" lon="2"/><remark>runtime error</remark></osm>',
      'Overpass',
    ],
    [
      'ways without their nodes',
      '<osm><node id="1" lat="1" lon="2"/><way id="1"><nd ref="8"/><nd ref="9"/></way></osm>',
      'lacks the nodes of its ways',
    ],
    ['a web page', '<html></html>', 'no nodes'],
    ['a spreadsheet', 'name,lat,lon', '"town.osm" cannot be read'],
    ['an impossible latitude', '<osm><node id="1" lat="91" lon="2"/></osm>', '"lat"'],
  ])('rejects %s', async (_, content, expectedText) => {
    const result = readContent(content);

    await expect(result).rejects.toThrow(InvalidInputError);
    await expect(result).rejects.toThrow(expectedText);
  });
});
