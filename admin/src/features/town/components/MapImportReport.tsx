import type { MapImport, Progress } from '@lookabout/domain';
import { Anchor, Group, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Banner } from '@/components/Banner';
import { ProgressBar } from '@/components/ProgressBar';
import { formatCount, formatDateTime, formatNumber } from '@/services/format';

function ImportProgress({ stage, completedCount, totalCount }: Progress): ReactElement {
  const fraction = completedCount === 0 ? null : completedCount / totalCount;
  return (
    <Stack gap="sm">
      <Group justify="space-between" fw={600}>
        <span role="status">{stage}…</span>
        {fraction !== null && <span>{Math.round(fraction * 100)} %</span>}
      </Group>
      <ProgressBar label={stage} fraction={fraction} />
      <Text size="sm" c="dimmed">
        This can take a few minutes. It goes on if you leave this page.
      </Text>
    </Stack>
  );
}

export function MapImportReport({ fileName, updatedAt, status }: MapImport): ReactElement {
  if (status.state === 'running') return <ImportProgress {...status.progress} />;
  if (status.state === 'failed') {
    return (
      <Banner tone="error">
        <b>The import of {formatDateTime(updatedAt)} failed.</b> {status.message}
      </Banner>
    );
  }

  const { createdCount, updatedCount, unchangedCount, missingCount, holidayWarning } =
    status.result;
  return (
    <>
      <Banner tone="success">
        <b>{fileName}</b> was imported on {formatDateTime(updatedAt)}:{' '}
        {formatCount(createdCount, 'new place')}, {formatNumber(updatedCount)} changed,{' '}
        {formatNumber(unchangedCount)} unchanged.{' '}
        {missingCount > 0 && (
          <Anchor component={Link} to="/places?status=review" underline="always" inherit>
            Review the {formatCount(missingCount, 'place')} that it no longer holds.
          </Anchor>
        )}
      </Banner>
      {holidayWarning && <Banner tone="warning">{holidayWarning}</Banner>}
    </>
  );
}
