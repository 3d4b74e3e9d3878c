import { act, screen } from '@testing-library/react-native';
import type { GoogleMapProps } from '@/adapters/map';
import { openDirections } from '../../../../test/open-directions';
import { formatLine, parsePosition } from '../../../../test/route-builders';
import { pressControl } from '../../../../test/screen-actions';

const GoogleMap = jest.fn((_props: GoogleMapProps) => null);

function getMapProps() {
  return screen.UNSAFE_getAllByType(GoogleMap).at(-1)?.props as GoogleMapProps;
}

function getMapCenter() {
  const { targetCamera } = getMapProps();
  return targetCamera && formatLine([targetCamera.center]);
}

describe('map of Directions', () => {
  it('draws the part of the route that remains', async () => {
    const app = await openDirections({ GoogleMap });

    await app.emitFixes('0,100');

    expect(formatLine(getMapProps().route ?? [])).toBe('0,100 0,400 300,400 300,400');
  });

  it('draws a straight line after a failure', async () => {
    await openDirections({ GoogleMap, routeOutcome: 'serverError' });

    expect(formatLine(getMapProps().route ?? [])).toBe('0,0 300,400');
  });

  it('opens on the whole route', async () => {
    await openDirections({ GoogleMap });

    expect(getMapCenter()).toBe('150,200');
  });

  it('opens on the place for a user far from town', async () => {
    await openDirections({ GoogleMap, position: parsePosition('0,90000') });

    expect(getMapCenter()).toBe('300,400');
  });

  it('follows the user who has started to walk', async () => {
    const app = await openDirections({ GoogleMap });

    await app.emitFixes('0,50 0,60');

    expect(getMapCenter()).toBe('0,60');
  });

  it('keeps the chosen zoom while it follows', async () => {
    const app = await openDirections({ GoogleMap });
    await app.emitFixes('0,50');

    await pressControl('Zoom in');
    await app.emitFixes('0,60');

    expect(getMapProps().targetCamera?.zoom).toBe(18);
  });

  it('stops following after a pan', async () => {
    const app = await openDirections({ GoogleMap });

    act(() => getMapProps().onUserGesture());
    await app.emitFixes('0,60');

    expect(getMapCenter()).toBeNull();
  });

  it('follows again after "Show my position"', async () => {
    const app = await openDirections({ GoogleMap });
    act(() => getMapProps().onUserGesture());

    await pressControl('Show my position');
    await app.emitFixes('0,10');

    expect(getMapCenter()).toBe('0,10');
  });

  it('shows the remaining route on request', async () => {
    const app = await openDirections({ GoogleMap });
    await app.emitFixes('0,100');

    await pressControl('Show the whole route');

    expect(getMapCenter()).toBe('150,250');
  });
});
