import type { PlaceImportOptions } from '@lookabout/domain';
import { Button, Group, Paper, Text } from '@mantine/core';
import { mdiFileTableOutline } from '@mdi/js';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import { useState, type ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { QueryState } from '@/components/QueryState';
import { useUnsavedChanges } from '@/hooks/use-unsaved-changes';
import { hasStatus } from '@/services/api-client';
import { applyImport, previewImport } from '../services/import.api';
import { ColumnSection } from './ColumnSection';
import { FileIssues } from './FileIssues';
import { ImportBar } from './ImportBar';
import { ImportResult } from './ImportResult';
import { RowSection } from './RowSection';

const REFUSAL_STATUSES = [HttpStatusCode.BadRequest, HttpStatusCode.PayloadTooLarge];

export function ImportPreview({
  file,
  onClose,
}: {
  file: File;
  onClose: () => void;
}): ReactElement {
  const [options, setOptions] = useState<PlaceImportOptions>({});
  const previewQuery = useQuery({
    queryKey: ['import-preview', file.name, file.lastModified, options],
    queryFn: () => previewImport(file, options),
    // Each refetch would upload the file again.
    staleTime: 'static',
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  const importMutation = useMutation({ mutationFn: () => applyImport(file, options) });
  useUnsavedChanges(() => options.mapping !== undefined && !importMutation.isSuccess);
  // After any other failure, a retry keeps the corrected columns.
  const isFileRefused = REFUSAL_STATUSES.some((status) => hasStatus(previewQuery.error, status));

  if (importMutation.data) return <ImportResult report={importMutation.data} onClose={onClose} />;
  return (
    <>
      <Paper px="lg" py="sm">
        <Group>
          <Icon path={mdiFileTableOutline} />
          <Text fw={700} flex="1 1 8rem" truncate>
            {file.name}
          </Text>
          <Button variant="subtle" onClick={onClose}>
            Choose another file
          </Button>
        </Group>
      </Paper>
      <QueryState
        query={previewQuery}
        errorTitle="This file could not be read"
        errorAction={isFileRefused ? <Button onClick={onClose}>Start again</Button> : null}
      >
        {(report) => (
          <>
            <FileIssues report={report} />
            <ColumnSection report={report} options={options} onChange={setOptions} />
            <RowSection report={report} />
            <ImportBar
              counts={report.counts}
              isBusy={previewQuery.isFetching || importMutation.isPending}
              onImport={() => importMutation.mutate()}
            />
          </>
        )}
      </QueryState>
    </>
  );
}
