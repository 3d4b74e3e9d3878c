import { Button, Group } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import type { SaveStatus } from '@/hooks/use-api-form';
import { Banner } from './Banner';

interface FormFooterProps {
  status: SaveStatus;
  submitLabel: string;
  /** Further actions, after the submit button. */
  children?: ReactNode;
}

/** The submit button is the primary action only while there is something to save. */
export function FormFooter({ status, submitLabel, children }: FormFooterProps): ReactElement {
  return (
    <>
      {status.errorMessage && <Banner tone="error">{status.errorMessage}</Banner>}
      <Group justify="space-between">
        <Button
          type="submit"
          variant={status.hasChanges ? 'filled' : 'default'}
          loading={status.isSaving}
        >
          {submitLabel}
        </Button>
        {children}
      </Group>
    </>
  );
}
