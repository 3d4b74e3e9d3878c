import { act, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { createFakeAdapters } from '../../../../test/fakes/adapters';
import { flushPendingWork, launchApp, openTab } from '../../../../test/render-app';
import { pressControl } from '../../../../test/screen-actions';
import { buildArchive, publishArchives } from '../../../../test/sync-builders';

const CENTER_TILE_PATH = '16/34353/22392.png';
const READINESS_TIMEOUT_MS = 10_000;

function FakeGoogleMap(props) {
  return <View testID="google-map" {...props} />;
}

async function launchMap({ hasMapsKey = true, hasTiles = true } = {}) {
  const adapters = createFakeAdapters({ GoogleMap: hasMapsKey ? FakeGoogleMap : null });
  if (hasTiles)
    publishArchives(adapters, [await buildArchive(adapters, 'light', CENTER_TILE_PATH)]);
  await launchApp(adapters);
  await flushPendingWork();
  return adapters;
}

function queryGoogleMap() {
  return screen.queryByTestId('google-map', { includeHiddenElements: true });
}

function emitGoogleEvents(...eventNames: string[]) {
  act(() => eventNames.forEach((name) => queryGoogleMap()!.props[name]()));
}

function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function getTileUris() {
  return screen.queryAllByTestId('map-tile').map((tile) => tile.props.source[0].uri);
}

function matchLocalTile(path: string) {
  return expect.stringMatching(new RegExp(`^file://.+/${path}$`));
}

describe('without a Maps key', () => {
  it('draws the tiles of the offline package', async () => {
    await launchMap({ hasMapsKey: false });

    expect(getTileUris()).toContainEqual(matchLocalTile(CENTER_TILE_PATH));
  });

  it('enlarges the tiles of zoom 17 at zoom 18', async () => {
    await launchMap({ hasMapsKey: false });

    await pressControl('Zoom in');
    await pressControl('Zoom in');
    await flushPendingWork();

    expect(getTileUris().at(-1)).toEqual(matchLocalTile('17/\\d+/\\d+.png'));
  });

  it('credits OpenStreetMap', async () => {
    await launchMap({ hasMapsKey: false });

    expect(screen.getByText('© OpenStreetMap contributors')).toBeVisible();
  });
});

describe('online', () => {
  it("shows Google's map without the tile overlay", async () => {
    await launchMap();
    emitGoogleEvents('onReady', 'onLoad');

    await advanceTimers(READINESS_TIMEOUT_MS);

    expect(queryGoogleMap()).toHaveProp('tileUrlTemplate', null);
  });

  it("falls back when Google's map is not ready in time", async () => {
    await launchMap({ hasTiles: false });

    await advanceTimers(READINESS_TIMEOUT_MS);

    expect(screen.getByRole('button', { name: 'Town Museum' })).toBeVisible();
  });

  it("falls back to the tiles when Google's map is ready but loads nothing", async () => {
    await launchMap();
    emitGoogleEvents('onReady');

    await advanceTimers(READINESS_TIMEOUT_MS);

    expect(getTileUris()).toContainEqual(matchLocalTile(CENTER_TILE_PATH));
  });

  it("tries Google's map again when the connection changes after a timeout", async () => {
    const { network } = await launchMap();
    await advanceTimers(READINESS_TIMEOUT_MS);

    await network.setConnection('mobile');

    expect(queryGoogleMap()).toBeVisible();
  });

  it("unmounts Google's map when the screen loses focus before it is ready", async () => {
    await launchMap();

    await openTab('Favourites');

    expect(queryGoogleMap()).toBeNull();
  });

  it('does not count the time on another tab towards the timeout', async () => {
    await launchMap();
    await openTab('Favourites');
    await advanceTimers(READINESS_TIMEOUT_MS);

    await openTab('Map');

    expect(queryGoogleMap()).toBeVisible();
  });

  it('gives a screen reader the pins as buttons', async () => {
    const { system } = await launchMap();

    await system.setScreenReaderEnabled(true);

    expect(screen.getByRole('button', { name: 'Town Museum' })).toBeVisible();
  });
});

describe('offline', () => {
  it("lays the tiles over Google's map once that has loaded online", async () => {
    const { network } = await launchMap();
    emitGoogleEvents('onReady', 'onLoad');

    await network.setConnection('offline');

    expect(queryGoogleMap()).toHaveProp('tileUrlTemplate', matchLocalTile('{z}/{x}/{y}.png'));
  });

  it('limits the zoom to that of the tiles only on iOS', async () => {
    const { network } = await launchMap();
    emitGoogleEvents('onReady', 'onLoad');

    await network.setConnection('offline');

    expect(queryGoogleMap()).toHaveProp('maxZoom', Platform.select({ ios: 17, android: 19 }));
  });

  it("draws the tiles itself before Google's first online load", async () => {
    const { network } = await launchMap();
    emitGoogleEvents('onReady');

    await network.setConnection('offline');

    expect(getTileUris()).toContainEqual(matchLocalTile(CENTER_TILE_PATH));
  });

  it('draws the pins on a plain grid without tiles', async () => {
    const { network } = await launchMap({ hasTiles: false });
    emitGoogleEvents('onReady', 'onLoad');

    await network.setConnection('offline');

    expect(screen.getByTestId('map-grid')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Town Museum' })).toBeVisible();
  });

  it("returns to Google's map at the same zoom on reconnect", async () => {
    const { network } = await launchMap();
    await network.setConnection('offline');
    await pressControl('Zoom out');
    await flushPendingWork();

    await network.setConnection('wifi');

    expect(queryGoogleMap()).toHaveProp('camera', expect.objectContaining({ zoom: 15 }));
  });
});
