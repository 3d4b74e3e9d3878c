import { useEffect } from 'react';
import { useShallow } from 'zustand/shallow';
import { useAdapters } from '@/contexts/adapters-context';
import { useIsOnline } from '@/hooks/use-is-online';
import { logRejection } from '@/services/logger';
import { ATTEMPT_DELAYS_MS, attemptDelivery } from '../services/feedback-delivery';
import { useFeedbackStore } from '../store';

/** Sends queued messages one at a time, oldest first, while the phone is online. Mounted once. */
export function useFeedbackQueue(): void {
  const adapters = useAdapters();
  const isOnline = useIsOnline();
  const nextMessage = useFeedbackStore(
    useShallow(({ messages }) => messages.findLast((message) => message.state === 'queued')),
  );

  // Each attempt changes `state` or `attemptCount` of `nextMessage`, which schedules the next one.
  useEffect(() => {
    if (!isOnline || !nextMessage) return;
    const timer = setTimeout(
      () => logRejection('attemptDelivery', attemptDelivery(adapters, nextMessage)),
      ATTEMPT_DELAYS_MS[nextMessage.attemptCount],
    );
    return () => clearTimeout(timer);
  }, [adapters, isOnline, nextMessage]);
}
