import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { DomainError, InvalidInputError, LimitExceededError } from '../core/errors';
import type { OsmExtract } from './extract';
import { getWayLines } from './geometry';
import { readPbfExtract } from './read-pbf-extract';
import { readXmlExtract } from './read-xml-extract';

const BYTES_PER_MB = 1_000_000;
/** The first block header of a PBF file names this type. */
const PBF_SIGNATURE = 'OSMHeader';
const PBF_SIGNATURE_END_OFFSET = 32;

// An extract is held in memory. Either limit is about the size of a city of two million people.
const PBF_FORMAT = { extension: '.osm.pbf', maxSizeMb: 60, read: readPbfExtract };
const XML_FORMAT = { extension: '.osm', maxSizeMb: 600, read: readXmlExtract };

async function parseExtract(filePath: string): Promise<OsmExtract> {
  const header = await buffer(createReadStream(filePath, { end: PBF_SIGNATURE_END_OFFSET }));
  if (header.length === 0) throw new Error('the file is empty');

  const { extension, maxSizeMb, read } = header.includes(PBF_SIGNATURE) ? PBF_FORMAT : XML_FORMAT;
  if ((await stat(filePath)).size > maxSizeMb * BYTES_PER_MB) {
    throw new LimitExceededError(
      `"${basename(filePath)}" exceeds the limit of ${maxSizeMb} MB for ${extension} files. Cut the extract down to the town.`,
    );
  }
  const extract = await read(filePath);
  if (extract.nodes.size === 0) throw new Error('it has no nodes');
  const ways = [...extract.ways.values()];
  if (ways.length > 0 && ways.every((way) => getWayLines(extract, way).length === 0)) {
    throw new Error('it lacks the nodes of its ways');
  }
  return extract;
}

/** Reads an .osm.pbf or .osm file. The content decides the format, not the file name. */
export async function readExtract(filePath: string): Promise<OsmExtract> {
  try {
    return await parseExtract(filePath);
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new InvalidInputError(
      `"${basename(filePath)}" cannot be read as a complete OpenStreetMap extract (.osm.pbf or .osm): ${(error as Error).message}`,
    );
  }
}
