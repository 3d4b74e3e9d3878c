import { screen } from '@testing-library/react-native';
import { openDirections } from '../../../../../test/open-directions';
import { flushPendingWork } from '../../../../../test/render-app';
import { pressControl } from '../../../../../test/screen-actions';

async function openGuidance(options?: Parameters<typeof openDirections>[0]) {
  const app = await openDirections(options);
  await pressControl('Camera view');
  await flushPendingWork();
  return app;
}

function queryGroundPath() {
  return screen.queryByTestId('ground-path', { includeHiddenElements: true });
}

describe('camera view of Directions', () => {
  it('shows the path, the next turn and the remaining distance over the picture', async () => {
    const app = await openGuidance();

    expect(app.camera.isRunning()).toBe(true);
    expect(queryGroundPath()).not.toBeNull();
    expect(screen.getByText('Turn right into Castle Lane')).toBeOnTheScreen();
    expect(screen.getByText('700 m')).toBeOnTheScreen();
  });

  it('leads along streets offline', async () => {
    await openGuidance({
      connection: 'offline',
      hasGraph: true,
      settings: { isFollowingStreets: true },
    });

    expect(queryGroundPath()).not.toBeNull();
    expect(screen.getByText('9 min · offline route')).toBeOnTheScreen();
  });

  it("shows the destination's marker, with the walking distance, when the camera faces it", async () => {
    await openGuidance({ pose: { headingDeg: 33 } });

    expect(screen.getByRole('button', { name: 'Old Castle, 700 metres' })).toBeOnTheScreen();
  });

  it.each([
    [60, 'Turn to your left'],
    [300, 'Turn to your right'],
    [180, 'Turn around'],
  ])('at a heading of %d° on a route to the north, says "%s"', async (headingDeg, expectedHint) => {
    await openGuidance({ pose: { headingDeg } });

    expect(await screen.findByText(expectedHint)).toBeOnTheScreen();
  });

  it('removes the hint once the route is in view', async () => {
    const app = await openGuidance({ pose: { headingDeg: 60 } });
    await screen.findByText('Your route is that way');

    await app.sensors.setPose({ headingDeg: 10 });
    await flushPendingWork();

    expect(screen.queryByText('Your route is that way')).toBeNull();
  });

  it('asks to raise a phone that lies flat', async () => {
    await openGuidance({ pose: { pitchDeg: -85 } });

    expect(screen.getByText('Raise your phone')).toBeOnTheScreen();
  });

  it('replaces the path with the arrival', async () => {
    const app = await openGuidance();

    await app.emitFixes('290,400');

    expect(screen.getByText('You have arrived')).toBeOnTheScreen();
    expect(queryGroundPath()).toBeNull();
  });

  it('returns to the same route on the map, and stops the camera', async () => {
    const app = await openGuidance();

    await pressControl('Map view');

    expect(screen.getByTestId('route-line')).toBeOnTheScreen();
    expect(app.routeApi.fetchRoute).toHaveBeenCalledTimes(1);
    expect(app.camera.isRunning()).toBe(false);
  });

  it('stops the camera when location is turned off', async () => {
    const app = await openGuidance();

    app.location.setServicesEnabled(false);
    await screen.findByText('Location is off');

    expect(app.camera.isRunning()).toBe(false);
  });

  it('ends the trip with its close button', async () => {
    const app = await openGuidance();

    await pressControl('End directions');

    expect(screen.getByRole('button', { name: 'Directions' })).toBeOnTheScreen();
    expect(app.sensors.getSubscriptionCount()).toBe(0);
  });

  it('leads from an unsupported device back to the route', async () => {
    await openGuidance({ hasCompass: false });
    expect(screen.getByText('Camera view not available on this device')).toBeOnTheScreen();

    await pressControl('Map view');

    expect(screen.getByTestId('route-line')).toBeOnTheScreen();
  });

  it('goes back from a denied camera permission to the route', async () => {
    await openGuidance({ cameraPermission: 'denied' });
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();

    await pressControl('Back');

    expect(screen.getByTestId('route-line')).toBeOnTheScreen();
  });
});
