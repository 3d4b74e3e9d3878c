import { MAP_COLORS } from '@lookabout/domain';
import { TOWN_CENTER } from '@lookabout/domain/test';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import MapView, { Marker, Polygon, Polyline, UrlTile } from 'react-native-maps';
import { makeMutable, useReducedMotion } from 'react-native-reanimated';
import { THEMES } from '@/constants/theme';
import { buildMapProps } from '../../../../test/map-builders';
import { GoogleMap } from './GoogleMap';

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MockMapView extends Component {
    animateCamera = jest.fn();
    setCamera = jest.fn();
    render() {
      return this.props.children;
    }
  }
  const hostComponents = {
    Marker: 'Marker',
    Polygon: 'Polygon',
    Polyline: 'Polyline',
    UrlTile: 'UrlTile',
  };
  return { __esModule: true, default: MockMapView, PROVIDER_GOOGLE: 'google', ...hostComponents };
});
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const CENTER_LAT_LNG = { latitude: TOWN_CENTER.lat, longitude: TOWN_CENTER.lon };
const TEMPLATE = 'file:///offline/dark/{z}/{x}/{y}.png';
const TARGET_CAMERA = { center: TOWN_CENTER, zoom: 18 };
const MARKER = {
  id: 'museum',
  coordinate: TOWN_CENTER,
  size: 48,
  zIndex: 1,
  content: <Text>pin</Text>,
  onPress: jest.fn(),
};

function renderMap(overrides = {}) {
  const props = buildMapProps(overrides);
  render(<GoogleMap {...props} />);
  return props;
}

function getElement(type) {
  return screen.UNSAFE_getByType(type);
}

function emitMapEvent(eventName: string, ...values: unknown[]) {
  act(() => getElement(MapView).props[eventName](...values));
}

function advanceFrames() {
  return act(() => jest.advanceTimersByTimeAsync(50));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

describe('base map', () => {
  it('uses the Google provider', () => {
    renderMap();

    expect(getElement(MapView).props.provider).toBe('google');
  });

  it.each(Object.values(THEMES))('colours the water for the $name theme', (theme) => {
    renderMap({ theme });

    expect(getElement(MapView).props.customMapStyle).toContainEqual({
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{ color: MAP_COLORS[theme.name].water }],
    });
  });

  it("follows the app's theme, not the system's", () => {
    renderMap({ theme: THEMES.dark });

    expect(getElement(MapView).props.userInterfaceStyle).toBe('dark');
  });

  it("hides Google's own places", () => {
    renderMap();

    expect(getElement(MapView).props.customMapStyle).toContainEqual({
      featureType: 'poi',
      elementType: 'labels',
      stylers: [{ visibility: 'off' }],
    });
  });

  it('raises the logo without moving the centre', () => {
    renderMap({ bottomPadding: 180 });

    expect(getElement(MapView).props.mapPadding).toMatchObject({ top: 180, bottom: 180 });
  });
});

describe('tile overlay', () => {
  it('is absent without a template', () => {
    renderMap();

    expect(screen.UNSAFE_queryByType(UrlTile)).toBeNull();
  });

  it('reads local files, without the caching options', () => {
    renderMap({ tileUrlTemplate: TEMPLATE });

    expect(getElement(UrlTile).props).toEqual({
      urlTemplate: TEMPLATE,
      maximumNativeZ: 17,
      tileSize: 512,
      zIndex: 1,
    });
  });

  it("removes Google's base map only on Android", () => {
    renderMap({ tileUrlTemplate: TEMPLATE });

    expect(getElement(MapView).props.mapType).toBe(
      Platform.select({ android: 'none', ios: 'standard' }),
    );
  });

  it('is mounted anew for another template', () => {
    const props = renderMap({ tileUrlTemplate: TEMPLATE });
    const firstOverlay = getElement(UrlTile);

    screen.rerender(<GoogleMap {...props} tileUrlTemplate={TEMPLATE.replace('dark', 'light')} />);

    expect(getElement(UrlTile) === firstOverlay).toBe(false);
  });

  it('lies under the route', () => {
    renderMap({ tileUrlTemplate: TEMPLATE, route: [TOWN_CENTER, { lat: 49.42, lon: 8.72 }] });

    const routeZIndexes = screen.UNSAFE_getAllByType(Polyline).map((line) => line.props.zIndex);

    expect(getElement(UrlTile).props.zIndex).toBeLessThan(Math.min(...routeZIndexes));
  });
});

describe('markers', () => {
  it('stop tracking their view after its layout', async () => {
    renderMap({ markers: [MARKER] });

    fireEvent(screen.getByText('pin'), 'layout');
    await advanceFrames();

    expect(getElement(Marker).props.tracksViewChanges).toBe(false);
  });

  it.each([
    ['theme', { theme: THEMES.light }],
    ['contentKey', { markers: [{ ...MARKER, contentKey: 'selected' }] }],
  ])('are drawn again for another %s', async (_name, changes) => {
    const props = renderMap({ markers: [MARKER] });
    fireEvent(screen.getByText('pin'), 'layout');
    await advanceFrames();

    screen.rerender(<GoogleMap {...props} {...changes} />);

    expect(getElement(Marker).props.tracksViewChanges).toBe(true);
  });

  it('keep their square centred on the coordinate above a caption', () => {
    const caption = { width: 90, height: 28, offsetY: 20, content: <Text>name</Text> };

    renderMap({ markers: [{ ...MARKER, caption }] });

    expect(getElement(Marker).props.anchor).toEqual({ x: 0.5, y: 1 / 3 });
  });

  it('report a press', () => {
    renderMap({ markers: [MARKER] });

    fireEvent.press(screen.getByText('pin'));

    expect(MARKER.onPress).toHaveBeenCalledTimes(1);
  });
});

describe('heading cone', () => {
  it('points east at a heading of 90°', async () => {
    renderMap({ headingCone: { coordinate: TOWN_CENTER, headingDeg: makeMutable(90) } });

    await advanceFrames();

    expect(getElement(Polygon).props.coordinates).toContainEqual({
      latitude: expect.closeTo(49.41, 6),
      longitude: expect.closeTo(8.711116, 5),
    });
  });

  it('is absent without a heading', async () => {
    renderMap({ headingCone: { coordinate: TOWN_CENTER, headingDeg: makeMutable(null) } });

    await advanceFrames();

    expect(screen.UNSAFE_queryByType(Polygon)).toBeNull();
  });
});

describe('camera', () => {
  it('does not move before the map is ready', async () => {
    renderMap({ targetCamera: TARGET_CAMERA });

    await advanceFrames();

    expect(getElement(MapView).instance.animateCamera).not.toHaveBeenCalled();
  });

  it.each([
    ['animateCamera', false],
    ['setCamera', true],
  ])('calls %s for targetCamera when Reduce Motion is %s', async (methodName, isMotionReduced) => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
    renderMap({ targetCamera: TARGET_CAMERA });

    emitMapEvent('onMapReady');
    await advanceFrames();

    const [camera] = getElement(MapView).instance[methodName].mock.lastCall;
    expect(camera).toMatchObject({ center: CENTER_LAT_LNG, zoom: 18 });
  });

  it('derives the zoom from the region', () => {
    const { onCameraChange } = renderMap({ size: { width: 512, height: 800 } });

    emitMapEvent('onRegionChangeComplete', { ...CENTER_LAT_LNG, longitudeDelta: 360 / 2 ** 14 });

    expect(onCameraChange).toHaveBeenCalledWith({ center: TOWN_CENTER, zoom: 15 });
  });

  it('ignores an empty region', () => {
    const { onCameraChange } = renderMap();

    emitMapEvent('onRegionChangeComplete', { ...CENTER_LAT_LNG, longitudeDelta: 0 });

    expect(onCameraChange).not.toHaveBeenCalled();
  });
});

describe('events', () => {
  it.each([
    ['onMapReady', 'onReady'],
    ['onMapLoaded', 'onLoad'],
    ['onPress', 'onPress'],
  ])('passes %s to %s', (eventName, callbackName) => {
    const props = renderMap();

    emitMapEvent(eventName);

    expect(props[callbackName]).toHaveBeenCalledTimes(1);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('reports a move with isGesture %s as %d gestures', (isGesture, expectedCount) => {
    const { onUserGesture } = renderMap();

    emitMapEvent('onRegionChangeStart', CENTER_LAT_LNG, { isGesture });

    expect(onUserGesture).toHaveBeenCalledTimes(expectedCount);
  });

  it('reports the coordinate of a long press', () => {
    const { onLongPress } = renderMap();

    emitMapEvent('onLongPress', { nativeEvent: { coordinate: CENTER_LAT_LNG } });

    expect(onLongPress).toHaveBeenCalledWith(TOWN_CENTER);
  });
});
