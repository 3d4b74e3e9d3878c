import { screen } from '@testing-library/react-native';
import { openDirections } from '../open-directions';

it('acceptance check 12: online, Directions shows the route and its distance, then "You have arrived" within 20 m', async () => {
  const app = await openDirections();

  expect(screen.getByTestId('route-line')).toBeOnTheScreen();
  expect(screen.getByText('700 m')).toBeOnTheScreen();

  await app.emitFixes('279,400');
  expect(screen.queryByText('You have arrived')).toBeNull();

  await app.emitFixes('281,400');
  expect(screen.getByText('You have arrived')).toBeOnTheScreen();
});
