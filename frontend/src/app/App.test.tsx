import { screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../../test/fakes/adapters';
import { launchApp } from '../../test/render-app';
import { pressControl } from '../../test/screen-actions';

it('offers a way back into the guide after a failed start', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const adapters = createFakeAdapters();
  jest.spyOn(adapters.sqlite, 'execAsync').mockRejectedValueOnce(new Error('disk I/O error'));
  await launchApp(adapters);
  expect(screen.getByText('Something went wrong')).toBeVisible();

  await pressControl('Back to the guide');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeVisible();
});
