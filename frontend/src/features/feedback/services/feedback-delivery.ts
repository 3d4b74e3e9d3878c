import type { Adapters } from '@/adapters';
import { useDeviceState } from '@/services/device-state';
import { logError } from '@/services/logger';
import type { FeedbackMessage } from '../store';
import { markMessageSent, recordFailedAttempt } from './feedback-repository';

/** The delay before the first attempt and before each of the three retries. */
export const ATTEMPT_DELAYS_MS = [0, 2000, 10_000, 30_000];

export async function attemptDelivery(
  { feedbackApi, sqlite }: Pick<Adapters, 'feedbackApi' | 'sqlite'>,
  { id, topic, body, replyEmail }: FeedbackMessage,
): Promise<void> {
  try {
    await feedbackApi.sendFeedback(id, { topic, body, replyEmail });
  } catch (error) {
    // An axios error holds the request body, which must not reach the device log.
    logError('sendFeedback', String(error));
    if (useDeviceState.getState().isOnline)
      await recordFailedAttempt(sqlite, id, ATTEMPT_DELAYS_MS.length);
    return;
  }
  await markMessageSent(sqlite, id);
}
