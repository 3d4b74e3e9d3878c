import type { PlaceImportReport } from '@lookabout/domain';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { ActionBar } from '@/components/ActionBar';
import { formatCount } from '@/services/format';
import { formatRowCounts } from '../services/row-statuses';

interface ImportBarProps {
  counts: PlaceImportReport['counts'];
  isBusy: boolean;
  onImport: () => void;
}

export function ImportBar({ counts, isBusy, onImport }: ImportBarProps): ReactElement {
  const placeCount = counts.new + counts.changed;
  return (
    <ActionBar message={`${formatRowCounts(counts)}. Nothing is saved yet.`}>
      <Button disabled={placeCount === 0} loading={isBusy} onClick={onImport}>
        {placeCount === 0 ? 'Nothing to import' : `Import ${formatCount(placeCount, 'place')}`}
      </Button>
    </ActionBar>
  );
}
