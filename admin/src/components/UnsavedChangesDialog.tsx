import { Button, getDefaultZIndex, Group, Modal } from '@mantine/core';
import type { ReactElement } from 'react';
import { useBeforeUnload, useBlocker, type BlockerFunction } from 'react-router';
import { hasUnsavedChanges } from '@/hooks/use-unsaved-changes';

const shouldBlockNavigation: BlockerFunction = ({ currentLocation, nextLocation }) =>
  currentLocation.pathname !== nextLocation.pathname && hasUnsavedChanges();

function confirmUnload(event: BeforeUnloadEvent): void {
  if (hasUnsavedChanges()) event.preventDefault();
}

export function UnsavedChangesDialog(): ReactElement {
  const blocker = useBlocker(shouldBlockNavigation);
  useBeforeUnload(confirmUnload);
  const cancelNavigation = (): void => blocker.reset?.();

  return (
    <Modal
      opened={blocker.state === 'blocked'}
      onClose={cancelNavigation}
      title="Leave without saving?"
      zIndex={getDefaultZIndex('popover')}
    >
      Your changes on this page are not saved yet, and will be lost.
      <Group justify="end" mt="xl">
        <Button variant="default" color="error" onClick={() => blocker.proceed?.()}>
          Discard changes
        </Button>
        <Button data-autofocus onClick={cancelNavigation}>
          Keep editing
        </Button>
      </Group>
    </Modal>
  );
}
