import { queueMessage } from '@/features/feedback/services/feedback-repository';
import { useFeedbackStore } from '@/features/feedback/store';
import { createFakeAdapters } from '../../test/fakes/adapters';
import { resetStores } from '../../test/store-registry';
import { createLoadedAdapters, getPlaceIds } from '../../test/sync-builders';
import { runBackgroundTask } from './run-background-task';

async function createAdaptersWithQueue(bodies, options = {}) {
  const adapters = await createLoadedAdapters(options);
  for (const body of bodies)
    await queueMessage(adapters, { topic: 'question', body, replyEmail: null });
  resetStores();
  return adapters;
}

it('syncs into a database that no launch has migrated', async () => {
  await runBackgroundTask(createFakeAdapters());

  expect(getPlaceIds()).toEqual(['place-1']);
});

it('sends the queued messages, oldest first', async () => {
  const adapters = await createAdaptersWithQueue(['First message', 'Second message']);

  await runBackgroundTask(adapters);

  expect(adapters.feedbackApi.getReceivedFeedback()).toMatchObject([
    { body: 'First message' },
    { body: 'Second message' },
  ]);
});

it('uses no attempt while offline', async () => {
  const adapters = await createAdaptersWithQueue(['First message'], { connection: 'offline' });

  await runBackgroundTask(adapters);

  expect(useFeedbackStore.getState().messages).toMatchObject([
    { state: 'queued', attemptCount: 0 },
  ]);
});
