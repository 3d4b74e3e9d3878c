import { EXPORT_FORMATS, type ExportFormat } from '@lookabout/domain';
import { Button, Group, Text } from '@mantine/core';
import { mdiDownload } from '@mdi/js';
import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { API_BASE_PATH } from '@/services/api-client';

const FORMAT_LABELS: Record<ExportFormat, string> = {
  csv: 'CSV, for spreadsheets',
  geojson: 'GeoJSON, for map programs',
};

export function ExportSection(): ReactElement {
  return (
    <Section title="Export places">
      <Text maw="46rem">
        Download all published places, without their photos. You can edit the file and import it
        again: only what you changed is updated.
      </Text>
      <Group>
        {EXPORT_FORMATS.map((format) => (
          <Button
            key={format}
            component="a"
            href={`${API_BASE_PATH}/export/${format}`}
            download
            variant="default"
            leftSection={<Icon path={mdiDownload} />}
          >
            {FORMAT_LABELS[format]}
          </Button>
        ))}
      </Group>
    </Section>
  );
}
