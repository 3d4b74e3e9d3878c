import type { PlaceImportReport } from '@lookabout/domain';
import { Button } from '@mantine/core';
import { mdiTableCheck } from '@mdi/js';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { StateMessage } from '@/components/StateMessage';
import { formatCount } from '@/services/format';
import { formatRowCounts } from '../services/row-statuses';
import { RowSection } from './RowSection';

export function ImportResult({
  report,
  onClose,
}: {
  report: PlaceImportReport;
  onClose: () => void;
}): ReactElement {
  const { counts } = report;
  const advice =
    counts.rejected > 0
      ? 'Correct the rejected rows and import the whole file again: nothing is added twice.'
      : 'Phones get them with their next sync.';

  return (
    <>
      <StateMessage
        icon={mdiTableCheck}
        title={`${formatCount(counts.new + counts.changed, 'place')} imported`}
        text={`${formatRowCounts(counts)}. ${advice}`}
      >
        <Button component={Link} to="/places?sort=updatedAt">
          Show the places
        </Button>
        <Button variant="default" onClick={onClose}>
          Import another file
        </Button>
      </StateMessage>
      <RowSection report={report} />
    </>
  );
}
