import type { Feedback } from '@lookabout/domain';
import type { NetworkAdapter } from '@/adapters/network';
import { simulateRequest, type RequestOutcome } from './request-outcome';

export function createFakeFeedbackApi(network: NetworkAdapter) {
  const feedbackById = new Map<string, Feedback>();
  let outcome: RequestOutcome = 'success';
  return {
    sendFeedback: jest.fn(async (messageId: string, feedback: Feedback) => {
      await simulateRequest(network, outcome);
      feedbackById.set(messageId, feedback);
    }),
    setOutcome(newOutcome: RequestOutcome) {
      outcome = newOutcome;
    },
    getReceivedFeedback: () => [...feedbackById.values()],
  };
}
