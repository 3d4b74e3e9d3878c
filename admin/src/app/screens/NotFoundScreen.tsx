import { Button } from '@mantine/core';
import { mdiMapMarkerQuestionOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Screen } from '@/components/Screen';
import { StateMessage } from '@/components/StateMessage';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found">
      <StateMessage
        icon={mdiMapMarkerQuestionOutline}
        title="There is nothing at this address"
        text="The link may be mistyped or out of date."
      >
        <Button component={Link} to="/places">
          Show all places
        </Button>
      </StateMessage>
    </Screen>
  );
}
