import type { PlaceImportReport } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';

/** The warnings that concern the whole file. `RowSection` shows those of single rows. */
export function FileIssues({ report }: { report: PlaceImportReport }): ReactElement[] {
  return report.warnings
    .filter(({ row }) => row === null)
    .map(({ message }) => (
      <Banner key={message} tone="warning">
        {message}
      </Banner>
    ));
}
