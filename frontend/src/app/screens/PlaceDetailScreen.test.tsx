import {
  buildOpeningHours,
  buildPlace,
  buildPlaceImage,
  buildSpecialHours,
} from '@lookabout/domain/test';
import { fireEvent, screen } from '@testing-library/react-native';
import { flushPendingWork, openDeepLink, renderApp } from '../../../test/render-app';
import { pressControl } from '../../../test/screen-actions';

const SEVEN_HOURS_MS = 7 * 3_600_000;
const CONTACT_FIELDS = { phone: '+49 6221 123', email: 'info@example.org', website: 'example.org' };

function renderDetail(placeFields = {}, content = {}) {
  return renderApp({
    content: { places: [buildPlace(placeFields)], ...content },
    placeId: 'place-1',
  });
}

describe('contact actions', () => {
  it.each([
    ['Call', 'tel:+496221123'],
    ['Mail', 'mailto:info@example.org'],
    ['Website', 'https://example.org'],
  ])('%s opens %s', async (label, expectedUrl) => {
    const app = await renderDetail(CONTACT_FIELDS);

    await pressControl(label);

    expect(app.system.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('hides the buttons of empty fields', async () => {
    await renderDetail({ phone: null, email: null, website: null });

    expect(screen.queryByRole('button', { name: /^(Call|Mail|Website)$/ })).toBeNull();
  });

  it('says when no app can open a link', async () => {
    const app = await renderDetail(CONTACT_FIELDS);
    app.system.openUrl.mockRejectedValue(new Error('No handler.'));

    await pressControl('Mail');

    expect(screen.getByText('No app on this phone can open that.')).toBeVisible();
  });

  it('keeps Call enabled while only the backend is unreachable', async () => {
    const app = await renderDetail(CONTACT_FIELDS);
    app.contentApi.setFailure('unreachable');
    app.clock.addTime(SEVEN_HOURS_MS);

    await app.relaunchApp({ placeId: 'place-1' });

    expect(screen.getByRole('button', { name: 'Call' })).toBeEnabled();
  });

  it('shows a website without its scheme and trailing slash', async () => {
    await renderDetail({ website: 'https://example.org/visit/' });

    expect(screen.getByText('example.org/visit')).toBeVisible();
  });

  it('copies the phone number while offline', async () => {
    const app = await renderDetail(CONTACT_FIELDS);
    await app.network.setConnection('offline');

    await pressControl('+49 6221 123');

    expect(app.system.copyText).toHaveBeenCalledWith('+49 6221 123');
  });
});

describe('hours', () => {
  it('marks today in the week', async () => {
    await renderDetail({}, { openingHours: [buildOpeningHours()] });

    expect(screen.getByText('Monday · today')).toBeVisible();
  });

  it.each([
    ['2027-03-26', '2027-03-29', '26 Mar – 29 Mar'],
    ['2027-03-29', '2027-03-29', '29 Mar'],
    ['2026-12-30', '2027-03-29', 'Until 29 Mar'],
  ])(
    'on 11 January lists special hours from %s to %s as "%s"',
    async (startDate, endDate, expectedText) => {
      const specialHours = [buildSpecialHours({ startDate, endDate })];
      await renderDetail({}, { openingHours: [buildOpeningHours()], specialHours });

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  it('shows unrepresentable hours as written, with the state unknown', async () => {
    await renderDetail({ hoursText: 'sunrise-sunset' });

    expect(screen.getByText('sunrise-sunset')).toBeVisible();
    expect(screen.getByText('Hours unknown')).toBeVisible();
  });
});

it('shows the caption and credit of the next photo', async () => {
  const images = [
    buildPlaceImage({ id: 'front' }),
    buildPlaceImage({ id: 'hall', caption: 'Great hall', credit: 'Ada, CC BY 4.0' }),
  ];
  await renderDetail({ imageIds: ['front', 'hall'] }, { images });

  fireEvent(screen.getByLabelText('Photos'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(await screen.findByText('Great hall')).toBeVisible();
  expect(screen.getByText('Ada, CC BY 4.0')).toBeVisible();
});

it('shows wheelchair access', async () => {
  await renderDetail({ wheelchair: 'limited' });

  expect(screen.getByText('Partly wheelchair accessible')).toBeVisible();
});

it('shares the web page of the place', async () => {
  const app = await renderDetail();

  await pressControl('Share');

  expect(app.system.shareText).toHaveBeenCalledWith(
    'Town Museum\nhttps://guide.example/places/place-1',
  );
});

it('fills in Contact for a report', async () => {
  await renderDetail();

  await pressControl('Report wrong information');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    /Wrong information about: Town Museum/,
  );
});

it('disables Send until a report says what is wrong', async () => {
  await renderDetail();

  await pressControl('Report wrong information');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('opens the place of a deep link once a failed first download succeeds', async () => {
  const app = await renderApp({ placeId: 'place-1', connection: 'offline' });

  await app.network.setConnection('wifi');

  expect(await screen.findByRole('heading', { name: 'Town Museum' })).toBeVisible();
});

it('opens the place of a deep link that arrives during the first launch', async () => {
  const app = await renderApp({ connection: 'offline' });
  await openDeepLink('place-1');

  await app.network.setConnection('wifi');

  expect(await screen.findByRole('heading', { name: 'Town Museum' })).toBeVisible();
});

it('opens the place of a deep link while the app is running', async () => {
  await renderApp();

  await openDeepLink('place-1');

  expect(await screen.findByRole('heading', { name: 'Town Museum' })).toBeVisible();
});

it('leads back from a deep link to the tabs', async () => {
  await renderDetail();

  await pressControl('Back');

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

it('says when a sync deletes the open place', async () => {
  const app = await renderDetail();
  app.contentApi.deletePlace('place-1');

  await app.lifecycle.setForeground(false);
  await app.advanceTime(SEVEN_HOURS_MS);
  await app.lifecycle.setForeground(true);
  await flushPendingWork();

  expect(screen.getByText('This place is not in the guide any more')).toBeVisible();
});
