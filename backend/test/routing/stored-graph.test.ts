import { readFile } from 'node:fs/promises';
import { decodeWalkingGraph, findRoute } from '@lookabout/domain';
import { expect, it } from 'vitest';
import { toCoordinate } from '../extract-builder';

/** Phones keep a graph across app updates, so this file is never regenerated. */
const STORED_GRAPH_URL = new URL('graph-1.0.0.bin', import.meta.url);

it.each([
  { isStepFree: false, distanceM: 210, streetNames: ['Mühlweg', 'Market', 'Castle Steps', null] },
  { isStepFree: true, distanceM: 290, streetNames: ['Mühlweg', 'Market', 'Castle Ramp', null] },
])(
  'routes on a graph of version 1.0.0 (step-free: $isStepFree)',
  async ({ isStepFree, distanceM, streetNames }) => {
    const graph = decodeWalkingGraph(await readFile(STORED_GRAPH_URL));
    const request = { from: toCoordinate([-50, 0]), to: toCoordinate([80, 120]), isStepFree };

    expect(findRoute(graph, request)).toMatchObject({
      route: { distanceM, instructions: streetNames.map((streetName) => ({ streetName })) },
    });
  },
);
