import { Button, getDefaultZIndex, Group, Modal } from '@mantine/core';
import type { ReactElement } from 'react';

interface DiscardChangesDialogProps {
  isOpen: boolean;
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardChangesDialog({
  isOpen,
  onDiscard,
  onCancel,
}: DiscardChangesDialogProps): ReactElement {
  return (
    <Modal
      opened={isOpen}
      onClose={onCancel}
      title="Leave without saving?"
      zIndex={getDefaultZIndex('popover')}
    >
      Your changes are not saved yet, and will be lost.
      <Group justify="end" mt="xl">
        <Button variant="default" color="error" onClick={onDiscard}>
          Discard changes
        </Button>
        <Button data-autofocus onClick={onCancel}>
          Keep editing
        </Button>
      </Group>
    </Modal>
  );
}
