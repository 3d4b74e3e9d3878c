import { Button } from '@mantine/core';
import { mdiAlertOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { StateMessage } from '@/components/StateMessage';

export function ErrorScreen(): ReactElement {
  return (
    <StateMessage
      icon={mdiAlertOutline}
      title="Something went wrong"
      text="Everything that you have saved is safe."
    >
      <Button onClick={() => window.location.reload()}>Reload the page</Button>
    </StateMessage>
  );
}
