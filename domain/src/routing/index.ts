export { findRoute } from './find-route';
export { decodeWalkingGraph, encodeWalkingGraph } from './graph-format';
export * from './route';

// What the server's graph builder shares with the router.
export {
  computePlaneBearingDeg,
  computePlaneDistanceM,
  createPlane,
  interpolatePoint,
  type Plane,
  type PlanePoint,
} from './plane';
export { computePolylineLengthM, type Polyline, projectOntoPolyline } from './polyline';
export {
  crossesAnyPolyline,
  findNearbyPolylines,
  getPolyline,
  type PolylineSet,
} from './polyline-set';
export { searchNetwork } from './search-network';
export {
  EDGE_FLAGS,
  GRAPH_MARGIN_M,
  LANDMARK_COUNT,
  MAX_LANDMARK_DISTANCE_M,
  type Network,
  type StreetNames,
  type WalkingGraph,
} from './walking-graph';
