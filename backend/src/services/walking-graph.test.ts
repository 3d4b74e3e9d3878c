import { findRoute } from '@lookabout/domain';
import { expect, it } from 'vitest';
import { toCoordinate } from '../../test/extract-builder';
import { ROUTE_TOWN_BOUNDS, RouteTown } from '../../test/route-town';
import { buildGraphArchive, readGraphArchive } from './walking-graph';

function buildTown() {
  return new RouteTown()
    .addFootway('0,0 100,0', { name: 'Plöck' })
    .addSteps('100,0 100,50')
    .addFootway('100,50 0,50')
    .addWay('-50,10 90,10', { barrier: 'wall' });
}

it.each([
  ['ways', buildTown()],
  ['no ways', new RouteTown()],
])('routes alike before and after archiving a town with %s', async (_, town) => {
  const request = { from: toCoordinate([0, 0]), to: toCoordinate([0, 15]), isStepFree: false };

  const { content } = await buildGraphArchive(town.extract, ROUTE_TOWN_BOUNDS);

  expect(findRoute(await readGraphArchive(content), request)).toEqual(
    town.findRoute('0,0', '0,15'),
  );
});

it('builds equal bytes from equal extracts', async () => {
  const expected = await buildGraphArchive(buildTown().extract, ROUTE_TOWN_BOUNDS);

  expect(await buildGraphArchive(buildTown().extract, ROUTE_TOWN_BOUNDS)).toEqual(expected);
});
