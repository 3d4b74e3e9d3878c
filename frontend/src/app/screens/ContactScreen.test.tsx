import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app';
import { enterText, pressControl } from '../../../test/screen-actions';

const MESSAGE = 'When is the market?';

async function typeMessage(text = MESSAGE) {
  const app = await renderApp({ tab: 'More', time: '2027-01-11T12:00' });
  await pressControl(/Contact/);
  await enterText('Message', text);
  return app;
}

async function advanceMinutes(app, minuteCount) {
  for (let minute = 0; minute < minuteCount; minute++) await app.advanceTime(60_000);
}

async function sendUntilFailed(outcome = 'serverError') {
  const app = await typeMessage();
  app.feedbackApi.setOutcome(outcome);
  await pressControl('Send');
  await advanceMinutes(app, 6);
  return app;
}

it('sends the topic, message and reply address', async () => {
  const app = await typeMessage();
  await pressControl('Technical', 'radio');
  await enterText(/Reply e-mail/, ' ada@example.org ');

  await pressControl('Send');
  await screen.findByText('Sent');

  expect(app.feedbackApi.getReceivedFeedback()).toEqual([
    { topic: 'technical', body: MESSAGE, replyEmail: 'ada@example.org' },
  ]);
});

it('sends one message for a double tap on Send', async () => {
  const app = await typeMessage();

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await pressControl('Send');
  await advanceMinutes(app, 2);

  expect(app.feedbackApi.getReceivedFeedback()).toHaveLength(1);
});

it('disables Send once the message has left the form', async () => {
  await typeMessage();

  await pressControl('Send');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('lists a message with its date', async () => {
  await typeMessage();

  await pressControl('Send');

  expect(screen.getByText('11 Jan')).toBeVisible();
});

it('refuses a message of nine characters', async () => {
  await typeMessage('123456789');

  await pressControl('Send');

  expect(screen.getByText('Write between 10 and 2,000 characters.')).toBeVisible();
});

it('refuses a malformed reply address', async () => {
  await typeMessage();
  await enterText(/Reply e-mail/, 'ada@');

  await pressControl('Send');

  expect(screen.getByText(/Enter an address such as/)).toBeVisible();
});

it.each(['serverError', 'timeout'])(
  'fails after one attempt and three retries with outcome %s',
  async (outcome) => {
    const app = await sendUntilFailed(outcome);

    expect(screen.getByText('Failed')).toBeVisible();
    expect(app.feedbackApi.sendFeedback).toHaveBeenCalledTimes(4);
  },
);

it('uses one message id for all attempts', async () => {
  const app = await sendUntilFailed();

  expect(
    new Set(app.feedbackApi.sendFeedback.mock.calls.map(([messageId]) => messageId)).size,
  ).toBe(1);
});

it('resends a failed message', async () => {
  const app = await sendUntilFailed();
  app.feedbackApi.setOutcome('success');

  await pressControl('Resend');

  expect(await screen.findByText('Sent')).toBeVisible();
});

it('uses no attempt while offline', async () => {
  const app = await typeMessage();
  await app.network.setConnection('offline');

  await pressControl('Send');
  await advanceMinutes(app, 6);

  expect(app.feedbackApi.sendFeedback).not.toHaveBeenCalled();
});

it('keeps a queued message across a launch', async () => {
  const app = await typeMessage();
  await app.network.setConnection('offline');
  await pressControl('Send');

  await app.relaunchApp({ tab: 'More' });

  expect(screen.getByText('1 queued')).toBeVisible();
});

it('asks before leaving an unsent message', async () => {
  await typeMessage();

  await pressControl('Back');

  expect(screen.getByText('Discard your text?')).toBeVisible();
});
