import type { Adapters } from '@/adapters';
import { logError } from '@/services/logger';
import { useFeedbackStore, type FeedbackMessage } from '../store';
import { loadFeedbackMessages, markMessageSent, recordFailedAttempt } from './feedback-repository';

type DeliveryAdapters = Pick<Adapters, 'feedbackApi' | 'network' | 'sqlite'>;

/** The delay before the first attempt and before each of the three retries. */
export const ATTEMPT_DELAYS_MS = [0, 2000, 10_000, 30_000];

/** A failure without a connection does not count as an attempt. */
export async function attemptDelivery(
  { feedbackApi, network, sqlite }: DeliveryAdapters,
  { id, topic, body, replyEmail }: FeedbackMessage,
): Promise<void> {
  try {
    await feedbackApi.sendFeedback(id, { topic, body, replyEmail });
  } catch (error) {
    // An axios error holds the request body, which must not reach the device log.
    logError('sendFeedback', String(error));
    const { isOnline } = await network.getState();
    if (isOnline) await recordFailedAttempt(sqlite, id, ATTEMPT_DELAYS_MS.length);
    return;
  }
  await markMessageSent(sqlite, id);
}

/** Makes one attempt per queued message, oldest first. Works without a running app. */
export async function sendQueuedMessages(adapters: DeliveryAdapters): Promise<void> {
  await loadFeedbackMessages(adapters.sqlite);
  const { messages } = useFeedbackStore.getState();
  const queuedMessages = messages.filter((message) => message.state === 'queued');
  for (const message of queuedMessages.reverse()) await attemptDelivery(adapters, message);
}
