import { GRAPH_ENTRY_NAME, type RouteResult } from '@lookabout/domain';
import { buildPlace } from '@lookabout/domain/test';
import JSZip from 'jszip';
import { createFakeAdapters, type FakeAdapterOptions, type FakeAdapters } from './fakes/adapters';
import type { RequestOutcome } from './fakes/request-outcome';
import { flushPendingWork, launchApp } from './render-app';
import { buildGraphFile, buildRoute, parseLine, parsePosition } from './route-builders';
import { pressControl } from './screen-actions';
import { publishArchives, serveArchive } from './sync-builders';

const STREET_LINE = '0,0 0,400 300,400';

/** 500 m from the default position, and 700 m along `STREET_ROUTE`. */
export const CASTLE = buildPlace({ id: 'castle', name: 'Old Castle', ...parsePosition('300,400') });

const STREET_ROUTE = buildRoute(STREET_LINE, [
  { maneuver: 'depart', streetName: 'High Street', pointIndex: 0 },
  { maneuver: 'right', streetName: 'Castle Lane', pointIndex: 1 },
  { maneuver: 'arrive', streetName: null, pointIndex: 2 },
]);

interface DirectionsOptions extends FakeAdapterOptions {
  hasGraph?: boolean;
  routeOutcome?: RequestOutcome;
  routeResult?: RouteResult;
}

async function publishGraph(adapters: FakeAdapters) {
  const zip = new JSZip().file(GRAPH_ENTRY_NAME, buildGraphFile(STREET_LINE));
  const bytes = await zip.generateAsync({ type: 'uint8array' });
  publishArchives(adapters, [await serveArchive(adapters, null, bytes)]);
}

/** Syncs on Wi-Fi, changes to `connection`, and opens Directions to `CASTLE` from its detail. */
export async function openDirections({
  connection = 'wifi',
  hasGraph = false,
  routeOutcome = 'success',
  routeResult = { isFound: true, route: STREET_ROUTE },
  ...options
}: DirectionsOptions = {}) {
  const adapters = createFakeAdapters({ content: { places: [CASTLE] }, ...options });
  adapters.routeApi.setOutcome(routeOutcome);
  adapters.routeApi.setResult(routeResult);
  if (hasGraph) await publishGraph(adapters);

  await launchApp(adapters, { placeId: CASTLE.id });
  await adapters.network.setConnection(connection);
  await pressControl('Directions');

  return {
    ...adapters,
    /** Delivers one fix for each position of `line`. */
    async emitFixes(line: string) {
      for (const position of parseLine(line)) await adapters.location.setPosition(position);
      await flushPendingWork();
    },
  };
}
