import { offsetCoordinate, type Place } from '@lookabout/domain';
import { buildNearbyPlace, TOWN_CENTER } from '@lookabout/domain/test';
import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { THEMES } from '@/constants/theme';
import { flushPendingWork, openTab, renderApp } from '../../../test/render-app';
import { getTexts, pressControl } from '../../../test/screen-actions';

const mockOnRender = jest.fn();

jest.mock('./CameraScreen', () => {
  const { Profiler } = jest.requireActual('react');
  const { CameraScreen } = jest.requireActual('./CameraScreen');
  return {
    CameraScreen: () => (
      <Profiler id="Camera" onRender={mockOnRender}>
        <CameraScreen />
      </Profiler>
    ),
  };
});

const MILL = buildNearbyPlace('Old Mill', { distanceM: 90, description: 'Still grinds flour.' });
const UNSUPPORTED_TITLE = 'Camera view not available on this device';

async function renderCamera(
  places: Place[] = [MILL],
  options: Parameters<typeof renderApp>[0] = {},
) {
  const app = await renderApp({ content: { places }, tab: 'Camera', ...options });
  await flushPendingWork();
  return app;
}

function buildCafes(length: number) {
  return Array.from({ length }, (_, index) =>
    buildNearbyPlace(`Café ${index + 1}`, {
      categoryId: 'cafe',
      distanceM: 100 + index * 10,
      bearingDeg: 5,
    }),
  );
}

function queryMarker(name: string | RegExp = /Old Mill/) {
  return screen.queryByRole('button', { name });
}

describe('markers', () => {
  it('show the name and the distance', async () => {
    await renderCamera();

    expect(queryMarker()).toHaveTextContent(/Old Mill90 m/);
  });

  it.each([
    ['Heidelberger Schloss', 2],
    ['Hochwassermarken', 1],
  ])('give "%s" at most %d lines', async (name, lineCount) => {
    await renderCamera([buildNearbyPlace(name)]);

    expect(screen.getByText(name)).toHaveProp('numberOfLines', lineCount);
  });

  it('use the dark tokens in the light theme', async () => {
    await renderCamera([MILL], { settings: { appearance: 'light' } });

    expect(queryMarker()).toHaveStyle({ backgroundColor: THEMES.dark.colors.surface });
  });

  it('play a haptic on a tap', async () => {
    const app = await renderCamera();

    await pressControl(/Old Mill/);

    expect(app.system.playHaptic).toHaveBeenCalledTimes(1);
  });

  it('appear when the user turns to them', async () => {
    const app = await renderCamera([MILL], { pose: { headingDeg: 180 } });
    expect(queryMarker()).toBeNull();

    await app.sensors.setPose({ headingDeg: 0 });
    await flushPendingWork();

    expect(queryMarker()).toBeVisible();
  });

  it.each(['horizon-layer', 'label-layer'])(
    'in the %s follow the roll and the pitch',
    async (testId) => {
      const app = await renderCamera();

      await app.sensors.setPose({ pitchDeg: 10, rollDeg: 12.25 });
      await flushPendingWork();

      expect(getAnimatedStyle(screen.getByTestId(testId)).transform).toEqual([
        { rotate: expect.stringMatching(/^-12\.2\d*deg$/) },
        { translateY: expect.closeTo(65) },
      ]);
    },
  );

  it('keep their pins on the horizon when the camera points far down', async () => {
    const app = await renderCamera();

    await app.sensors.setPose({ pitchDeg: -40 });
    await flushPendingWork();

    expect(getAnimatedStyle(screen.getByTestId('horizon-layer')).transform).toContainEqual({
      translateY: expect.closeTo(-260),
    });
  });

  it('wait for the first sensor sample', async () => {
    await renderCamera([MILL], { pose: null });

    expect(queryMarker()).toBeNull();
  });

  it('follow a new position', async () => {
    const app = await renderCamera();

    await app.location.setPosition(offsetCoordinate(TOWN_CENTER, 0, 40));

    expect(queryMarker()).toHaveTextContent(/50 m/);
  });

  it('ignore position jitter', async () => {
    const app = await renderCamera([buildNearbyPlace('Old Mill', { distanceM: 86 })]);

    await app.location.setPosition(offsetCoordinate(TOWN_CENTER, 0, 2));

    expect(queryMarker()).toHaveTextContent(/90 m/);
  });

  it('follow the category filter', async () => {
    await renderCamera([MILL, ...buildCafes(1)]);

    await pressControl('Food and drink', 'checkbox');

    expect(queryMarker()).toBeNull();
    expect(queryMarker(/Café 1/)).toBeVisible();
  });

  it('without a label are reached through "+N"', async () => {
    await renderCamera(buildCafes(6));
    expect(screen.getByText('+2')).toBeVisible();

    await pressControl('2 more places');
    await pressControl(/Café 6/);

    expect(screen.getByRole('heading', { name: 'Café 6' })).toBeVisible();
  });
});

describe('screen reader', () => {
  async function renderWithScreenReader(places: Place[]) {
    const app = await renderCamera(places);
    await app.system.setScreenReaderEnabled(true);
    await flushPendingWork();
    return app;
  }

  it('gets the markers nearest first, with distance and direction', async () => {
    const castle = buildNearbyPlace('Castle', { distanceM: 998, bearingDeg: 345 });

    await renderWithScreenReader([castle, MILL]);

    expect(getTexts(/metres/)).toEqual([
      'Old Mill, 90 metres, ahead',
      'Castle, 1.0 kilometres, to the left',
    ]);
  });

  it('gets the markers that have no label', async () => {
    await renderWithScreenReader(buildCafes(30));

    expect(getTexts(/metres/)).toHaveLength(25);
  });

  it('gets the new direction after a turn', async () => {
    const app = await renderWithScreenReader([MILL]);

    await app.sensors.setPose({ headingDeg: 340 });
    await flushPendingWork();

    expect(getTexts(/metres/)).toEqual(['Old Mill, 90 metres, to the right']);
  });
});

describe('tab bar in the light theme', () => {
  const settings = { appearance: 'light' } as const;

  it('is dark under the overlay', async () => {
    await renderCamera([MILL], { settings });

    expect(screen.getByText('Camera')).toHaveStyle({ color: THEMES.dark.colors.primary });
  });

  it('is light under the unsupported state', async () => {
    await renderCamera([MILL], { settings, hasCamera: false });

    expect(screen.getByText('Camera')).toHaveStyle({ color: THEMES.light.colors.primary });
  });

  it('is light again on another tab', async () => {
    await renderCamera([MILL], { settings });

    await openTab('Favourites');

    expect(screen.getByText('Camera')).toHaveStyle({ color: THEMES.light.colors.textSecondary });
  });
});

describe('marker limit', () => {
  const FAR_SIGHT = buildNearbyPlace('Castle', { distanceM: 900 });

  it('is not mentioned for 25 places', async () => {
    await renderCamera(buildCafes(25));

    expect(getTexts(/in view|Nearest/)).toEqual(['25 in view']);
  });

  it('replaces the count of places in view', async () => {
    await renderCamera(buildCafes(30));

    expect(getTexts(/in view|Nearest/)).toEqual(['Nearest 25 of 30']);
  });

  it('offers the Sights filter, which reveals a far sight', async () => {
    await renderCamera([...buildCafes(29), FAR_SIGHT]);
    expect(screen.getByText('Nearest 25 of 30')).toBeVisible();

    await pressControl(/Show only sights/);

    expect(queryMarker(/Castle/)).toBeVisible();
  });

  it('does not offer the Sights filter when it is selected', async () => {
    const sights = buildCafes(26).map((place) => ({ ...place, categoryId: 'museum' }));
    await renderCamera(sights, { settings: { activeCategoryIds: ['sights'] } });

    expect(screen.getByText('Nearest 25 of 26')).toBeVisible();
    expect(screen.queryByText('Show only sights')).toBeNull();
  });
});

describe('radius', () => {
  async function moveSlider(value: number) {
    fireEvent(screen.getByLabelText('Radius'), 'valueChange', value);
    await flushPendingWork();
  }

  it('hides places beyond it', async () => {
    await renderCamera([buildNearbyPlace('Old Mill', { distanceM: 500 })]);

    await moveSlider(400);

    expect(queryMarker()).toBeNull();
  });

  it('persists across a relaunch', async () => {
    const app = await renderCamera();
    await moveSlider(400.00003);

    await app.relaunchApp({ tab: 'Camera' });

    expect(screen.getByText('Within 400 m')).toBeVisible();
  });
});

describe('hints', () => {
  it.each([
    [90, 'Turn left'],
    [270, 'Turn right'],
  ])('at heading %d° say "%s"', async (headingDeg, hint) => {
    await renderCamera([MILL], { pose: { headingDeg } });

    expect(screen.getByText(hint)).toBeVisible();
  });

  it('offer to widen the radius up to the nearest place', async () => {
    await renderCamera([buildNearbyPlace('Old Mill', { distanceM: 1420 })]);

    await pressControl('Widen to 1.5 km');

    expect(queryMarker()).toBeVisible();
  });

  it('offer Look around far from town', async () => {
    await renderCamera([MILL], { position: offsetCoordinate(TOWN_CENTER, 180, 50_000) });

    await pressControl('Look around Testford');

    expect(await screen.findByRole('button', { name: /Old Mill, 90 metres/ })).toBeVisible();
  });

  it('offer to clear a filter that matches nothing', async () => {
    await renderCamera([MILL], { settings: { activeCategoryIds: ['food'] } });

    await pressControl('Clear filters');

    expect(queryMarker()).toBeVisible();
  });

  it('ask to raise a flat phone', async () => {
    await renderCamera([MILL], { pose: { pitchDeg: -85 } });

    expect(screen.getByText('Raise your phone')).toBeVisible();
  });

  it('report the wait for a fix', async () => {
    await renderCamera([MILL], { position: null });

    expect(screen.getByText('Finding your position…')).toBeVisible();
  });

  it('report an approximate position', async () => {
    await renderCamera([MILL], { position: { ...TOWN_CENTER, accuracyM: 150 } });

    expect(screen.getByText('position approximate')).toBeVisible();
  });

  it('report the lost connection beside working markers', async () => {
    const app = await renderCamera();

    await app.network.setConnection('offline');

    expect(screen.getByText('Offline')).toBeVisible();
    expect(queryMarker()).toBeVisible();
  });
});

describe('unsupported device', () => {
  it('includes one without a camera', async () => {
    await renderCamera([MILL], { hasCamera: false });

    expect(screen.getByText(UNSUPPORTED_TITLE)).toBeVisible();
  });

  it('takes precedence over the permission', async () => {
    await renderCamera([MILL], { hasCompass: false, cameraPermission: 'denied' });

    expect(screen.getByText(UNSUPPORTED_TITLE)).toBeVisible();
  });

  it.each(['Map', 'List'])('leads to %s', async (name) => {
    await renderCamera([MILL], { hasCompass: false });

    await pressControl(name);

    expect(screen.getByRole('tab', { name })).toBeSelected();
  });
});

describe('camera permission', () => {
  it('is requested only after the explanation', async () => {
    const app = await renderCamera([MILL], { cameraPermission: 'undetermined' });
    expect(app.camera.requestPermission).not.toHaveBeenCalled();

    await pressControl('Start the camera');

    expect(app.camera.isRunning()).toBe(true);
  });

  it('links to Settings when denied', async () => {
    const app = await renderCamera([MILL], { cameraPermission: 'denied' });

    await pressControl('Open Settings');

    expect(app.system.openSettings).toHaveBeenCalledTimes(1);
  });

  it('is read again on return from Settings', async () => {
    const app = await renderCamera([MILL], { cameraPermission: 'denied' });

    await app.lifecycle.setForeground(false);
    app.camera.setPermission('granted');
    await app.lifecycle.setForeground(true);

    expect(app.camera.isRunning()).toBe(true);
  });

  it('does not affect the location banner', async () => {
    await renderCamera([MILL], { cameraPermission: 'denied', hasLocationServices: false });

    expect(screen.getByText('Turn on location to see places around you')).toBeVisible();
  });
});

describe('resource use', () => {
  function getResources({ camera, sensors }: Awaited<ReturnType<typeof renderApp>>) {
    return {
      isCameraRunning: camera.isRunning(),
      subscriptionCount: sensors.getSubscriptionCount(),
    };
  }

  it('has no React render for 60 samples that keep the same markers', async () => {
    const app = await renderCamera([MILL, ...buildCafes(30)]);
    expect(queryMarker()).toBeVisible();
    expect(mockOnRender).toHaveBeenCalled();
    mockOnRender.mockClear();

    for (let index = 0; index < 60; index++) {
      const angleDeg = index / 2 - 15;
      await app.sensors.setPose({ headingDeg: angleDeg, pitchDeg: angleDeg, rollDeg: angleDeg }, 1);
      await app.advanceTime(17);
    }

    expect(mockOnRender).not.toHaveBeenCalled();
  });

  it('ends on leaving the tab', async () => {
    const app = await renderCamera();

    await openTab('More');

    expect(getResources(app)).toEqual({ isCameraRunning: false, subscriptionCount: 0 });
  });

  it('ends in the background', async () => {
    const app = await renderCamera();

    await app.lifecycle.setForeground(false);

    expect(getResources(app)).toEqual({ isCameraRunning: false, subscriptionCount: 0 });
  });

  it('resumes on return from Place detail', async () => {
    const app = await renderCamera();
    await pressControl(/Old Mill/);

    await pressControl('Back');

    expect(getResources(app)).toEqual({ isCameraRunning: true, subscriptionCount: 1 });
  });

  it('includes high-accuracy location only while the tab has focus', async () => {
    const app = await renderCamera();
    expect(app.location.getRequestedAccuracy()).toBe('high');

    await openTab('More');

    expect(app.location.getRequestedAccuracy()).toBe('balanced');
  });
});
