import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { ActionBar } from '@/components/ActionBar';
import type { SaveStatus } from '@/hooks/use-api-form';

interface SaveBarProps {
  status: SaveStatus;
  isNew: boolean;
  hasFieldErrors: boolean;
}

function describeStatus({ status, isNew, hasFieldErrors }: SaveBarProps): string {
  if (hasFieldErrors) return 'Not saved. Please correct the marked fields.';
  if (status.errorMessage) return `Not saved. ${status.errorMessage}`;
  if (isNew) return 'A category and a position are enough to start.';
  return status.hasChanges ? 'You have unsaved changes.' : 'Everything is saved.';
}

export function SaveBar(props: SaveBarProps): ReactElement {
  const { status, hasFieldErrors } = props;
  return (
    <ActionBar
      message={describeStatus(props)}
      isError={hasFieldErrors || status.errorMessage !== null}
    >
      <Button
        type="submit"
        variant={status.hasChanges ? 'filled' : 'default'}
        loading={status.isSaving}
      >
        Save and publish
      </Button>
    </ActionBar>
  );
}
