import { createReadStream } from 'node:fs';
import { SaxesParser, type SaxesTagPlain } from 'saxes';
import { addElement, createExtract, type OsmElement, type OsmExtract } from './extract';

const MAX_LATITUDE_DEG = 90;
const MAX_LONGITUDE_DEG = 180;

function readNumber(tag: SaxesTagPlain, attribute: string, maxMagnitude = Infinity): number {
  const value = Number(tag.attributes[attribute] || NaN);
  if (Math.abs(value) <= maxMagnitude) return value;
  throw new Error(`a <${tag.name}> element has no valid "${attribute}" attribute`);
}

function isElementType(name: string): name is OsmElement['type'] {
  return name === 'node' || name === 'way' || name === 'relation';
}

/** Editors such as JOSM keep deleted elements in the file. */
function isDeleted({ attributes }: SaxesTagPlain): boolean {
  return attributes.action === 'delete' || attributes.visible === 'false';
}

function createElement(type: OsmElement['type'], tag: SaxesTagPlain): OsmElement {
  const id = readNumber(tag, 'id');
  if (type === 'way') return { type, id, nodeIds: [], tags: {} };
  if (type === 'relation') return { type, id, members: [], tags: {} };
  const lat = readNumber(tag, 'lat', MAX_LATITUDE_DEG);
  const lon = readNumber(tag, 'lon', MAX_LONGITUDE_DEG);
  return { type, id, lat, lon, tags: {} };
}

function addChild(element: OsmElement, tag: SaxesTagPlain): void {
  const { k: key, v: value, type, role = '' } = tag.attributes;
  if (tag.name === 'tag') {
    element.tags[key] = value;
  } else if (tag.name === 'nd' && element.type === 'way') {
    element.nodeIds.push(readNumber(tag, 'ref'));
  } else if (tag.name === 'member' && element.type === 'relation' && isElementType(type)) {
    element.members.push({ type, id: readNumber(tag, 'ref'), role });
  }
}

export async function readXmlExtract(filePath: string): Promise<OsmExtract> {
  const extract = createExtract();
  const parser = new SaxesParser();
  let element: OsmElement | null = null;
  parser.on('opentag', (tag) => {
    if (tag.name === 'remark') throw new Error('Overpass aborted the query that wrote it');
    if (isElementType(tag.name)) element = isDeleted(tag) ? null : createElement(tag.name, tag);
    else if (element) addChild(element, tag);
  });
  parser.on('closetag', (tag) => {
    if (tag.name !== element?.type) return;
    addElement(extract, element);
    element = null;
  });

  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of createReadStream(filePath)) {
    parser.write(decoder.decode(chunk as Buffer, { stream: true }));
  }
  parser.close();
  return extract;
}
