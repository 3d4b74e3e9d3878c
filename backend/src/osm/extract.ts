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
