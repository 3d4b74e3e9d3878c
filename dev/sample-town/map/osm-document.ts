import { computeMetresPerLongitudeDegree, METRES_PER_LATITUDE_DEGREE } from '@lookabout/domain';
import xmlbuilder from 'xmlbuilder';
import { SAMPLE_TOWN } from '../town';
import type { Point } from './plane-geometry';

export type Tags = Record<string, string>;

const COORDINATE_DECIMAL_COUNT = 7;

function toCoordinateAttributes([eastM, northM]: Point): object {
  const origin = SAMPLE_TOWN.startPosition;
  const lat = origin.lat + northM / METRES_PER_LATITUDE_DEGREE;
  const lon = origin.lon + eastM / computeMetresPerLongitudeDegree(origin.lat);
  return {
    '@lat': lat.toFixed(COORDINATE_DECIMAL_COUNT),
    '@lon': lon.toFixed(COORDINATE_DECIMAL_COUNT),
  };
}

function toTagElements(tags: Tags): object[] {
  return Object.entries(tags).map(([key, value]) => ({ '@k': key, '@v': value }));
}

/** Collects the elements of an `.osm` file. `addNode` and `addWay` return an id such as `way/12`. */
export class OsmDocument {
  private readonly nodes: object[] = [];
  private readonly ways: object[] = [];
  private readonly vertexIds = new Map<string, number>();

  addNode(point: Point, tags: Tags): string {
    return `node/${this.createNode(point, tags)}`;
  }

  /** Ways share the node at an equal point. */
  addWay(points: Point[], tags: Tags): string {
    const id = this.ways.length + 1;
    const nodeReferences = points.map((point) => ({ '@ref': this.getVertexId(point) }));
    this.ways.push({ '@id': id, nd: nodeReferences, tag: toTagElements(tags) });
    return `way/${id}`;
  }

  toXml(): string {
    const osm = { '@version': '0.6', node: this.nodes, way: this.ways };
    return xmlbuilder.create({ osm }, { encoding: 'UTF-8' }).end({ pretty: true });
  }

  private createNode(point: Point, tags: Tags): number {
    const id = this.nodes.length + 1;
    this.nodes.push({ '@id': id, ...toCoordinateAttributes(point), tag: toTagElements(tags) });
    return id;
  }

  private getVertexId(point: Point): number {
    const key = point.join();
    const id = this.vertexIds.get(key) ?? this.createNode(point, {});
    this.vertexIds.set(key, id);
    return id;
  }
}
