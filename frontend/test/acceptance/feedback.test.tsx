import { screen } from '@testing-library/react-native';
import { renderApp } from '../render-app';
import { enterText, pressControl } from '../screen-actions';

it('acceptance check 11: feedback written offline is sent on reconnect', async () => {
  const app = await renderApp({ tab: 'More' });
  await app.network.setConnection('offline');
  await pressControl(/Contact/);
  await enterText('Message', 'When is the market?');
  await pressControl('Send');
  expect(screen.getByText('Queued')).toBeVisible();

  await app.network.setConnection('wifi');

  expect(await screen.findByText('Sent')).toBeVisible();
  expect(app.feedbackApi.getReceivedFeedback()).toEqual([
    { topic: 'question', body: 'When is the market?', replyEmail: null },
  ]);
});
