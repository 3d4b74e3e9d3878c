import {
  getOsmId,
  type OsmElement,
  type OsmExtract,
  type OsmNode,
  type OsmRelation,
  type OsmTags,
} from '../extract';
import { getWayLines } from '../geometry';
import { classifyTags, type Classification } from './classify-tags';

/** An element that is a place, or one of several copies of a place. */
export interface PlaceCandidate extends Classification {
  osmId: string;
  tags: OsmTags;
  /** The outline of an area, the course of a path, or one line with the single node of a point. */
  lines: OsmNode[][];
}

function createCandidate(
  element: OsmElement,
  tags: OsmTags,
  getLines: () => OsmNode[][],
): PlaceCandidate | null {
  const classification = classifyTags(tags);
  if (!classification) return null;

  const lines = getLines();
  return lines.length > 0 ? { ...classification, osmId: getOsmId(element), tags, lines } : null;
}

function createRelationCandidate(
  extract: OsmExtract,
  relation: OsmRelation,
): PlaceCandidate | null {
  const ways = relation.members
    .filter((member) => member.type === 'way' && member.role !== 'inner')
    .flatMap((member) => extract.ways.get(member.id) ?? []);
  if (relation.tags.type !== 'street') {
    return createCandidate(relation, relation.tags, () =>
      ways.flatMap((way) => getWayLines(extract, way)),
    );
  }

  // A street stands for those of its sections that are a sight, such as a well-known footpath.
  const sections = ways.filter(
    (way) => way.tags.highway && way.tags.name === relation.tags.name && classifyTags(way.tags),
  );
  return createCandidate(relation, { ...sections.at(0)?.tags, ...relation.tags }, () =>
    sections.flatMap((way) => getWayLines(extract, way)),
  );
}

export function listPlaceCandidates(extract: OsmExtract): PlaceCandidate[] {
  const taggedNodes = [...extract.nodes.values()].filter(
    (node) => Object.keys(node.tags).length > 0,
  );
  return [
    ...taggedNodes.map((node) => createCandidate(node, node.tags, () => [[node]])),
    ...Array.from(extract.ways.values(), (way) =>
      createCandidate(way, way.tags, () => getWayLines(extract, way)),
    ),
    ...Array.from(extract.relations.values(), (relation) =>
      createRelationCandidate(extract, relation),
    ),
  ].filter((candidate) => candidate !== null);
}

export function isPoint(candidate: PlaceCandidate): boolean {
  return candidate.lines[0].length === 1;
}
