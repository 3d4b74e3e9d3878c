import type { PlaceTableRow, ResultPage } from '@lookabout/domain';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Pager } from '@/components/Pager';
import { Section } from '@/components/Section';
import { formatCount } from '@/services/format';
import { STATUS_LABELS } from '../constants';
import { useTableQuery } from '../hooks/use-table-query';
import { PlaceTable } from './PlaceTable';
import { SelectionBar } from './SelectionBar';

export function PlaceResults({
  items,
  totalCount,
  page,
  pageCount,
}: ResultPage<PlaceTableRow>): ReactElement {
  const [{ status }, updateQuery] = useTableQuery();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  return (
    <>
      {status === 'review' && (
        <Banner tone="warning">
          These places are still published, but the latest map file no longer holds them. Select
          them, then delete those that have closed and keep the others.
        </Banner>
      )}
      <Section
        title={STATUS_LABELS[status]}
        detail={formatCount(totalCount, 'place')}
        hasPadding={false}
      >
        <PlaceTable rows={items} selectedIds={selectedIds} onSelectionChange={setSelectedIds} />
      </Section>
      <Pager
        page={page}
        pageCount={pageCount}
        onChange={(newPage) => updateQuery({ page: String(newPage) })}
      />
      {selectedIds.length > 0 && (
        <SelectionBar
          selectedIds={selectedIds}
          totalCount={totalCount}
          onSelectionChange={setSelectedIds}
        />
      )}
    </>
  );
}
