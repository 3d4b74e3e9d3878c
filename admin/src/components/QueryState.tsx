import { Button, Group, Paper, Skeleton, Stack } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { RowList } from './RowList';
import { StateMessage } from './StateMessage';

const SKELETON_LINE_WIDTHS = ['45%', '30%', '55%', '35%'];

function LoadingRows(): ReactElement {
  return (
    <Paper role="status" aria-label="Loading">
      <RowList>
        {SKELETON_LINE_WIDTHS.map((width) => (
          <Group key={width} component="li" p="lg">
            <Skeleton width={48} height={48} />
            <Stack flex={1} gap="sm">
              <Skeleton width={width} height={14} />
              <Skeleton width="20%" height={10} />
            </Stack>
          </Group>
        ))}
      </RowList>
    </Paper>
  );
}

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  errorTitle?: string;
  /** Replaces the retry button. */
  errorAction?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Loaded data stays visible when a refetch fails, so that a form keeps what was typed. */
export function QueryState<Data>({
  query,
  errorTitle = 'This could not be loaded',
  errorAction,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <LoadingRows />;

  return (
    <StateMessage icon={mdiAlertCircleOutline} title={errorTitle} text={query.error.message}>
      {errorAction ?? (
        <Button variant="outline" onClick={() => void query.refetch()}>
          Try again
        </Button>
      )}
    </StateMessage>
  );
}
