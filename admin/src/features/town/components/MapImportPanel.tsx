import type { TownSettings } from '@lookabout/domain';
import { Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/QueryState';
import { useMapImport } from '../hooks/use-map-import';
import { formatBounds } from '../services/town.api';
import { ExtractUploadForm } from './ExtractUploadForm';
import { MapImportReport } from './MapImportReport';

export function MapImportPanel({ town }: { town: TownSettings }): ReactElement {
  const mapImportQuery = useMapImport();
  const boundsText = town.bounds ? formatBounds(town.bounds) : '';

  return (
    <QueryState query={mapImportQuery}>
      {(mapImport) => (
        <Stack gap="lg">
          {mapImport && <MapImportReport {...mapImport} />}
          {mapImport?.status.state !== 'running' && (
            <ExtractUploadForm key={boundsText} currentBoundsText={boundsText} />
          )}
        </Stack>
      )}
    </QueryState>
  );
}
