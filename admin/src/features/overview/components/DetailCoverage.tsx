import type { MissingDetail, PlaceCounts } from '@lookabout/domain';
import { Anchor, Group, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { ProgressBar } from '@/components/ProgressBar';
import { formatCount, formatNumber } from '@/services/format';

const LABELS: Record<MissingDetail, { title: string; missing: string }> = {
  photo: { title: 'Photos', missing: 'without a photo' },
  hours: { title: 'Opening hours', missing: 'without hours' },
  description: { title: 'Descriptions', missing: 'without a description' },
};

export function DetailCoverage({
  detail,
  placeCounts,
}: {
  detail: MissingDetail;
  placeCounts: PlaceCounts;
}): ReactElement {
  const { title, missing } = LABELS[detail];
  const missingCount = placeCounts[detail];
  const completeCount = placeCounts.published - missingCount;

  return (
    <Stack gap="sm">
      <Group justify="space-between">
        <Text fw={700}>{title}</Text>
        <Text size="sm" c="dimmed">
          {formatNumber(completeCount)} of {formatNumber(placeCounts.published)}
        </Text>
      </Group>
      <ProgressBar label={title} fraction={completeCount / Math.max(1, placeCounts.published)} />
      {missingCount > 0 && (
        <Anchor
          component={Link}
          to={`/places?missing=${detail}`}
          size="sm"
          fw={600}
          py="sm"
          underline="always"
        >
          {formatCount(missingCount, 'place')} {missing}
        </Anchor>
      )}
    </Stack>
  );
}
