import { offsetCoordinate, type Coordinate } from '@lookabout/domain';
import { TOWN_CENTER } from '@lookabout/domain/test';
import { escapeUTF8 } from 'entities';
import {
  addElement,
  createExtract,
  type OsmElement,
  type OsmExtract,
  type OsmNode,
  type OsmRelation,
  type OsmTags,
  type OsmWay,
} from '../src/osm/extract';

/** Metres from `TOWN_CENTER`. */
export type Offset = [eastM: number, northM: number];

export function toCoordinate([eastM, northM]: Offset): Coordinate {
  return {
    lat: offsetCoordinate(TOWN_CENTER, 0, northM).lat,
    lon: offsetCoordinate(TOWN_CENTER, 90, eastM).lon,
  };
}

function serializeChildren(element: OsmElement): string[] {
  const tags = Object.entries(element.tags).map(
    ([key, value = '']) => `<tag k="${escapeUTF8(key)}" v="${escapeUTF8(value)}"/>`,
  );
  if (element.type === 'node') return tags;
  if (element.type === 'way') return [...element.nodeIds.map((id) => `<nd ref="${id}"/>`), ...tags];
  const members = element.members.map(
    ({ type, id, role }) => `<member type="${type}" ref="${id}" role="${role}"/>`,
  );
  return [...members, ...tags];
}

function serializeElement(element: OsmElement): string {
  const position = element.type === 'node' ? ` lat="${element.lat}" lon="${element.lon}"` : '';
  const children = serializeChildren(element).join('');
  return `<${element.type} id="${element.id}"${position}>${children}</${element.type}>`;
}

/** Builds `extract` element by element. The ids of each element type count from 1. */
export class ExtractBuilder {
  readonly extract: OsmExtract = createExtract();

  addNode(offset: Offset, tags: OsmTags = {}): OsmNode {
    const id = this.extract.nodes.size + 1;
    return this.add({ type: 'node', id, ...toCoordinate(offset), tags });
  }

  /** An offset becomes a new node. Ways connect where they share a node. */
  addWay(points: (OsmNode | Offset)[], tags: OsmTags = {}): OsmWay {
    const nodeIds = points.map((point) => (Array.isArray(point) ? this.addNode(point) : point).id);
    return this.add({ type: 'way', id: this.extract.ways.size + 1, nodeIds, tags });
  }

  addClosedWay(points: (OsmNode | Offset)[], tags: OsmTags = {}): OsmWay {
    const way = this.addWay(points, tags);
    way.nodeIds.push(way.nodeIds[0]);
    return way;
  }

  addRectangle([west, south]: Offset, [east, north]: Offset, tags: OsmTags = {}): OsmWay {
    const corners: Offset[] = [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
    ];
    return this.addClosedWay(corners, tags);
  }

  addRelation(membersByRole: Record<string, OsmElement[]>, tags: OsmTags): OsmRelation {
    const members = Object.entries(membersByRole).flatMap(([role, elements]) =>
      elements.map(({ type, id }) => ({ type, id, role })),
    );
    return this.add({ type: 'relation', id: this.extract.relations.size + 1, members, tags });
  }

  /** Returns the content of an .osm file. */
  toXml(): string {
    const { nodes, ways, relations } = this.extract;
    const lines = [...nodes.values(), ...ways.values(), ...relations.values()].map(
      serializeElement,
    );
    return `<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6">\n${lines.join('\n')}\n</osm>\n`;
  }

  private add<Element extends OsmElement>(element: Element): Element {
    addElement(this.extract, element);
    return element;
  }
}
