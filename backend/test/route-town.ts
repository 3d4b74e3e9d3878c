import {
  computeBounds,
  createPlane,
  findRoute,
  type Route,
  type RouteResult,
} from '@lookabout/domain';
import type { OsmNode, OsmTags } from '../src/osm/extract';
import { buildWalkingGraph } from '../src/osm/graph/build-walking-graph';
import { ExtractBuilder, type Offset, toCoordinate } from './extract-builder';

export const ROUTE_TOWN_BOUNDS = computeBounds([
  toCoordinate([-1000, -1000]),
  toCoordinate([1000, 1000]),
]);

function parseOffset(position: string): Offset {
  const [eastM, northM] = position.split(',').map(Number);
  return [eastM, northM];
}

/**
 * A town for routing tests. A position is "east,north" in metres, and a line is a space-separated
 * list of positions. Lines connect where they share a position.
 */
export class RouteTown {
  private readonly builder = new ExtractBuilder();
  private readonly nodesByPosition = new Map<string, OsmNode>();
  readonly extract = this.builder.extract;

  addWay(line: string, tags: OsmTags): this {
    this.builder.addWay(this.getNodes(line), tags);
    return this;
  }

  addFootway(line: string, tags: OsmTags = {}): this {
    return this.addWay(line, { highway: 'footway', ...tags });
  }

  addSteps(line: string, tags: OsmTags = {}): this {
    return this.addWay(line, { highway: 'steps', ...tags });
  }

  addMultipolygon(linesByRole: Record<string, string>, tags: OsmTags): this {
    const members = Object.entries(linesByRole).map(
      ([role, line]) => [role, Array.of(this.builder.addWay(this.getNodes(line)))] as const,
    );
    this.builder.addRelation(Object.fromEntries(members), { type: 'multipolygon', ...tags });
    return this;
  }

  tagNode(position: string, tags: OsmTags): this {
    this.getNodes(position)[0].tags = tags;
    return this;
  }

  findRoute(from: string, to: string, { isStepFree = false } = {}): RouteResult {
    return findRoute(buildWalkingGraph(this.extract, ROUTE_TOWN_BOUNDS), {
      from: toCoordinate(parseOffset(from)),
      to: toCoordinate(parseOffset(to)),
      isStepFree,
    });
  }

  getRoute(from: string, to: string, options = {}): Route {
    const result = this.findRoute(from, to, options);
    if (!result.isFound) throw new Error(`Expected a route, but got "${result.reason}".`);
    return result.route;
  }

  getRouteLine(from: string, to: string, options = {}): string {
    const { toPlanePoint } = createPlane(ROUTE_TOWN_BOUNDS);
    return this.getRoute(from, to, options)
      .points.map(([lat, lon]) => toPlanePoint({ lat, lon }))
      .map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`)
      .join(' ');
  }

  /** Returns the instructions between departure and arrival, each as "maneuver streetName". */
  getTurns(from: string, to: string): string[] {
    return this.getRoute(from, to)
      .instructions.slice(1, -1)
      .map(({ maneuver, streetName }) => (streetName ? `${maneuver} ${streetName}` : maneuver));
  }

  private getNodes(line: string): OsmNode[] {
    return line.split(' ').map((position) => {
      const node =
        this.nodesByPosition.get(position) ?? this.builder.addNode(parseOffset(position));
      this.nodesByPosition.set(position, node);
      return node;
    });
  }
}
