import {
  buildNearbyPlace,
  buildOpeningHours,
  buildPlace,
  buildPlaceImage,
} from '@lookabout/domain/test';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { openTab, renderApp } from '../render-app';
import { enterText, getTexts, pressControl } from '../screen-actions';

it('acceptance check 3: offline, a place shows its text, cached image and hours, with Call and Website disabled', async () => {
  const place = buildPlace({
    description: 'Coins and maps.',
    phone: '+49 6221 1',
    website: 'https://example.org',
    imageIds: ['image-1'],
  });
  const app = await renderApp({
    content: { places: [place], openingHours: [buildOpeningHours()], images: [buildPlaceImage()] },
  });
  await app.network.setConnection('offline');
  await app.relaunchApp({ tab: 'List' });

  await pressControl(/Town Museum/);

  const imageUris = screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri);
  expect(imageUris).toContainEqual(expect.stringMatching(/^file:.*image-1\.jpg$/));
  expect(screen.getByText('Coins and maps.')).toBeVisible();
  expect(screen.getByText('09:00–18:00')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Website' })).toBeDisabled();
});

it('acceptance check 4: with location denied, List has no distances and only name sort, and Camera has a banner and no markers', async () => {
  await renderApp({
    content: { places: [buildNearbyPlace('Old Mill')] },
    locationPermission: 'denied',
    pose: { headingDeg: 0 },
    tab: 'List',
  });

  expect(screen.getByText('Old Mill')).toBeVisible();
  expect(screen.queryByText(/\d k?m/)).toBeNull();
  expect(screen.getAllByRole('radio')).toEqual([screen.getByRole('radio', { name: 'A–Z' })]);

  await openTab('Camera');

  expect(screen.getByText('Turn on location to see places around you')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Old Mill/ })).toBeNull();
});

it('acceptance check 5: a place 450 m away shows "450 m" in List', async () => {
  await renderApp({
    content: { places: [buildNearbyPlace('Old Mill', { distanceM: 450 })] },
    tab: 'List',
  });

  expect(screen.getByRole('button', { name: /Old Mill/ })).toHaveTextContent(/450 m/);
});

it('acceptance check 8: a place open Monday 09:00–18:00 is open at 17:59 and closed at 18:00', async () => {
  const app = await renderApp({
    content: { openingHours: [buildOpeningHours({ weekday: 1, opens: '09:00', closes: '18:00' })] },
    time: '2027-01-11T17:59+01:00',
    placeId: 'place-1',
  });
  expect(screen.getByText('Open')).toBeVisible();

  await app.advanceTime(60_000);

  expect(screen.queryByText('Open')).toBeNull();
  expect(screen.getByText('opens 18 Jan 09:00')).toBeVisible();
});

it('acceptance check 10: "Food and drink" with the query "cafe" lists only its matching names and addresses', async () => {
  const places = [
    buildNearbyPlace('#1 Café Rossi', { categoryId: 'cafe' }),
    buildNearbyPlace('#2 The Anchor', { categoryId: 'restaurant', street: 'Cafe Lane 1' }),
    buildNearbyPlace('#3 Bean There', { categoryId: 'cafe' }),
    buildNearbyPlace('#4 Cafe Museum', { categoryId: 'museum' }),
  ];
  await renderApp({ content: { places }, tab: 'List' });

  await pressControl('Food and drink', 'checkbox');
  await enterText('Search Testford', 'cafe');

  expect(getTexts(/^#/).sort()).toEqual(['#1 Café Rossi', '#2 The Anchor']);
});
