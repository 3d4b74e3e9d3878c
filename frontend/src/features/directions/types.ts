import type {
  Coordinate,
  Maneuver,
  Route,
  RouteFailureReason,
  RouteRequest,
} from '@lookabout/domain';
import type { CatalogPlace } from '@/features/places';

/** Why a straight line replaces the street route. */
export type FallbackReason =
  RouteFailureReason | 'offline' | 'server_unavailable' | 'unreadable_graph';

export interface RouteOptions {
  isOnline: boolean;
  isStepFree: boolean;
  /** Null unless "Follow streets" is on and the walking graph is installed. */
  graphPath: string | null;
}

export interface PlanRequest extends RouteRequest, RouteOptions {
  isServerSkipped: boolean;
}

export type PlanResult =
  { isFound: true; route: Route } | { isFound: false; reason: FallbackReason };

export type RoutePlan = PlanResult & { isFromServer: boolean };

export type RouteKind = 'server' | 'phone' | 'straightLine';

export interface Turn {
  maneuver: Exclude<Maneuver, 'depart'>;
  streetName: string | null;
}

export interface UpcomingTurn extends Turn {
  distanceM: number;
}

export interface RouteProgress {
  kind: RouteKind;
  /** From the user to the destination; at least two coordinates. */
  remainingPath: Coordinate[];
  remainingM: number;
  /** The direction to walk in, clockwise from true north. */
  bearingDeg: number;
  /** Nearest first. The last one is "arrive". */
  turns: UpcomingTurn[];
}

export type TripStatus =
  | { phase: 'noPosition' }
  | { phase: 'farFromTown'; distanceM: number }
  | { phase: 'arrived' }
  | { phase: 'planning' | 'replanning' | 'onRoute'; progress: RouteProgress }
  | { phase: 'fallback'; progress: RouteProgress; reason: FallbackReason };

export interface Trip {
  place: CatalogPlace;
  status: TripStatus;
  /** The whole street route or straight line. It changes with a new plan, not with a fix. */
  routeLine: Coordinate[] | null;
  /** Whether the latest plan was made without the server, so that "Follow streets" applies. */
  isServerUnavailable: boolean;
  retryPlanning: () => void;
}
