import type { Coordinate } from '@lookabout/domain';

export type OsmTags = Partial<Record<string, string>>;

export interface OsmNode extends Coordinate {
  type: 'node';
  id: number;
  tags: OsmTags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  /** A clipped extract lacks some of these nodes. */
  nodeIds: number[];
  tags: OsmTags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: OsmElement['type']; id: number; role: string }[];
  tags: OsmTags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

export interface OsmExtract {
  nodes: Map<number, OsmNode>;
  ways: Map<number, OsmWay>;
  relations: Map<number, OsmRelation>;
}

export function createExtract(): OsmExtract {
  return { nodes: new Map(), ways: new Map(), relations: new Map() };
}

/** Overpass repeats an element without its tags where another refers to it; the tags are kept. */
export function addElement(extract: OsmExtract, element: OsmElement): void {
  const elements: Map<number, OsmElement> = extract[`${element.type}s`];
  if (elements.has(element.id) && Object.keys(element.tags).length === 0) return;
  elements.set(element.id, element);
}

/** Returns, for example, "way/254154168". */
export function getOsmId({ type, id }: Pick<OsmElement, 'type' | 'id'>): string {
  return `${type}/${id}`;
}
