import { buildTown, TOWN_CENTER } from '@lookabout/domain/test';
import { magvar } from 'magvar';
import { useContent } from '@/features/content';
import { createFakeAdapters, type FakeAdapterOptions } from '../../../../test/fakes/adapters';
import { renderHookWithAdapters } from '../../../../test/render-hook';
import { useCameraPose, useCompassHeading } from './use-orientation';

jest.mock('magvar', () => ({ magvar: jest.fn(() => 4) }));
jest.mock('@/hooks/use-is-screen-active', () => ({ useIsScreenActive: () => true }));

function readValue(useValue: () => { get: () => unknown }, options: FakeAdapterOptions) {
  useContent.setState({ town: buildTown() });
  return renderHookWithAdapters(createFakeAdapters(options), useValue).result.current.get();
}

describe('useCameraPose', () => {
  it("adds the town's declination to the magnetic heading", () => {
    const pose = readValue(useCameraPose, { pose: { headingDeg: 358 } });

    expect(magvar).toHaveBeenCalledWith(TOWN_CENTER.lat, TOWN_CENTER.lon);
    expect(pose).toMatchObject({ headingDeg: expect.closeTo(2) });
  });
});

describe('useCompassHeading', () => {
  it("follows the camera's axis of a raised phone", () => {
    const pose = { headingDeg: 90, pitchDeg: 10, rollDeg: 30 };

    expect(readValue(useCompassHeading, { pose })).toBeCloseTo(94);
  });

  it('follows the top edge of a flat phone', () => {
    const pose = { headingDeg: 90, pitchDeg: -90, rollDeg: 30 };

    expect(readValue(useCompassHeading, { pose })).toBeCloseTo(124);
  });

  it('is null without a compass', () => {
    expect(readValue(useCompassHeading, { hasCompass: false })).toBeNull();
  });
});
