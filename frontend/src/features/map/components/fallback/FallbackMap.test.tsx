import { buildTown, TOWN_CENTER } from '@lookabout/domain/test';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';
import { applyScreenOffset } from '@/services/map-projection';
import { buildMapProps } from '../../../../../test/map-builders';
import { FallbackMap } from './FallbackMap';

const VIEW_CENTER = { x: 200, y: 400 };
const OFF_CENTER_PRESS = { state: State.ACTIVE, x: VIEW_CENTER.x + 100, y: VIEW_CENTER.y };

function renderMap(overrides = {}) {
  jest.useFakeTimers();
  const props = buildMapProps(overrides);
  render(<FallbackMap {...props} panBounds={buildTown().bounds!} />, {
    wrapper: GestureHandlerRootView,
  });
  return props;
}

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function performGesture(testId: string, events: object[]) {
  fireGestureHandler(getByGestureTestId(testId), events);
  await finishAnimations();
}

function dragMap(translationX: number, velocityX: number) {
  return performGesture('map-pan', [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: 0 },
    { translationX },
    { state: State.END, velocityX },
  ]);
}

function matchCoordinateAt(offsetX: number) {
  const { lat, lon } = applyScreenOffset(TOWN_CENTER, { x: offsetX, y: 0 }, 16);
  return { lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) };
}

describe('FallbackMap', () => {
  it('follows a drag', async () => {
    const { onCameraChange } = renderMap();

    await dragMap(100, 0);

    expect(onCameraChange).toHaveBeenLastCalledWith({ center: matchCoordinateAt(-100), zoom: 16 });
  });

  it('continues a fast drag with momentum', async () => {
    const { onCameraChange } = renderMap();

    await dragMap(100, 900);

    expect(onCameraChange).toHaveBeenLastCalledWith({ center: matchCoordinateAt(-310), zoom: 16 });
  });

  it('reports the camera at intervals, and not for each frame', async () => {
    const { onCameraChange } = renderMap();

    await dragMap(100, 900);

    expect(jest.mocked(onCameraChange).mock.calls.length).toBeLessThan(7);
  });

  it("reports a drag as the user's gesture", async () => {
    const { onUserGesture } = renderMap();

    await dragMap(100, 0);

    expect(onUserGesture).toHaveBeenCalledTimes(1);
  });

  it('zooms with a pinch', async () => {
    const { onCameraChange } = renderMap();
    const focalPoint = { focalX: VIEW_CENTER.x, focalY: VIEW_CENTER.y };

    await performGesture('map-pinch', [
      { state: State.BEGAN },
      { state: State.ACTIVE, scale: 1 },
      { scale: 4, ...focalPoint },
      { state: State.END },
    ]);

    expect(onCameraChange).toHaveBeenLastCalledWith({ center: matchCoordinateAt(0), zoom: 18 });
  });

  it('zooms in around a double tap', async () => {
    const { onCameraChange } = renderMap();

    await performGesture('map-double-tap', [OFF_CENTER_PRESS]);

    expect(onCameraChange).toHaveBeenLastCalledWith({ center: matchCoordinateAt(50), zoom: 17 });
  });

  it('zooms out around a two-finger tap', async () => {
    const { onCameraChange } = renderMap();

    await performGesture('map-two-finger-tap', [OFF_CENTER_PRESS]);

    expect(onCameraChange).toHaveBeenLastCalledWith({ center: matchCoordinateAt(-100), zoom: 15 });
  });

  it('reports the coordinate of a long press', async () => {
    const { onLongPress } = renderMap();

    await performGesture('map-long-press', [OFF_CENTER_PRESS]);

    expect(onLongPress).toHaveBeenCalledWith(matchCoordinateAt(100));
  });

  it('moves to targetCamera', async () => {
    const center = applyScreenOffset(TOWN_CENTER, { x: 500, y: 0 }, 16);
    const { onCameraChange } = renderMap({ targetCamera: { center, zoom: 14 } });

    await finishAnimations();

    expect(onCameraChange).toHaveBeenLastCalledWith({ center: matchCoordinateAt(500), zoom: 14 });
  });

  it('draws the route in the coordinates of the view', () => {
    renderMap({ route: [TOWN_CENTER, applyScreenOffset(TOWN_CENTER, { x: 30, y: -40 }, 16)] });

    expect(screen.UNSAFE_getAllByType(Path)[0].props.d).toBe('M200.0 400.0L230.0 360.0');
  });

  it('replaces a tile that the package lacks', () => {
    renderMap({ tileUrlTemplate: 'file:///tiles/{z}/{x}/{y}.png' });
    const tiles = screen.getAllByTestId('map-tile');

    fireEvent(tiles[0], 'error', { nativeEvent: { error: 'No such file' } });

    expect(screen.getAllByTestId('map-tile')).toHaveLength(tiles.length - 1);
  });
});
