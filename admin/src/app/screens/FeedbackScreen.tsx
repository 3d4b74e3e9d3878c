import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { Inbox } from '@/features/feedback';

export function FeedbackScreen(): ReactElement {
  return (
    <Screen title="Feedback">
      <Inbox />
    </Screen>
  );
}
