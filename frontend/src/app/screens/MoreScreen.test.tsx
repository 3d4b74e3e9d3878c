import { THEME_COLORS } from '@lookabout/domain';
import { buildTown } from '@lookabout/domain/test';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app';
import { pressControl } from '../../../test/screen-actions';

describe('permissions', () => {
  it.each([
    ['Location', { locationPermission: 'denied' }],
    ['Camera', { cameraPermission: 'denied' }],
  ])('leads from a denied %s permission to Settings', async (label, options) => {
    const app = await renderApp({ tab: 'More', ...options });
    expect(screen.getByRole('button', { name: label })).toHaveTextContent(/Denied/);

    await pressControl(label);

    expect(app.system.openSettings).toHaveBeenCalled();
  });

  it('asks for a camera permission that was never requested', async () => {
    await renderApp({ tab: 'More', cameraPermission: 'undetermined' });

    await pressControl('Camera');

    expect(screen.getByRole('button', { name: 'Camera' })).toHaveTextContent(/Allowed/);
  });
});

it('applies the chosen appearance', async () => {
  await renderApp({ tab: 'More', settings: { appearance: 'light' } });
  await pressControl('Appearance');

  await pressControl('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({
    color: THEME_COLORS.dark.text,
  });
});

describe('language', () => {
  it('applies the chosen language', async () => {
    await renderApp({ tab: 'More' });
    await pressControl('Language');

    await pressControl('Français', 'radio');

    expect(screen.getByRole('heading', { name: 'Langue' })).toBeVisible();
  });

  it.each([
    [['ja', 'de'], 'Mehr'],
    [['ja'], 'More'],
  ])('follows the system languages %j', async (systemLanguageCodes, expectedLabel) => {
    await renderApp({ systemLanguageCodes });

    expect(screen.getByRole('tab', { name: expectedLabel })).toBeVisible();
  });
});

describe('About', () => {
  const town = buildTown({ privacyPolicyUrl: 'https://guide.example/privacy' });

  it('names the operator', async () => {
    await renderApp({ tab: 'More' });

    await pressControl('About');

    expect(screen.getByText('Testford Tourist Office')).toBeVisible();
  });

  it('opens the privacy policy', async () => {
    const app = await renderApp({ content: { town }, tab: 'More' });
    await pressControl('About');

    await pressControl('Privacy policy', 'link');

    expect(app.system.openUrl).toHaveBeenCalledWith('https://guide.example/privacy');
  });

  it('says offline that a link needs a connection', async () => {
    const app = await renderApp({ content: { town }, tab: 'More' });
    await app.network.setConnection('offline');
    await pressControl('About');

    await pressControl('Privacy policy', 'link');

    expect(screen.getByText('Needs a connection')).toBeVisible();
  });
});
