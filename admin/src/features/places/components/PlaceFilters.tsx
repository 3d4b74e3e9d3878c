import { PLACE_STATUSES } from '@lookabout/domain';
import { Group, NativeSelect, SegmentedControl } from '@mantine/core';
import type { ReactElement } from 'react';
import { CategorySelect } from '@/features/categories';
import { useOverview } from '@/features/overview';
import { formatNumber } from '@/services/format';
import { STATUS_LABELS } from '../constants';
import { useTableQuery } from '../hooks/use-table-query';
import { SearchField } from './SearchField';

const MISSING_OPTIONS = [
  { value: '', label: 'Complete or not' },
  { value: 'photo', label: 'Without a photo' },
  { value: 'hours', label: 'Without hours' },
  { value: 'description', label: 'Without a description' },
];
const SORT_OPTIONS = [
  { value: 'name', label: 'A–Z' },
  { value: 'updatedAt', label: 'Last changed' },
];

export function PlaceFilters(): ReactElement {
  const [query, updateQuery] = useTableQuery();
  const counts = useOverview().data?.placeCounts;
  const statusOptions = PLACE_STATUSES.map((value) => ({
    value,
    label: counts
      ? `${STATUS_LABELS[value]} · ${formatNumber(counts[value])}`
      : STATUS_LABELS[value],
  }));

  return (
    <>
      <Group role="search" align="start">
        <SearchField value={query.search} onChange={(search) => updateQuery({ search })} />
        <CategorySelect
          aria-label="Category"
          flex="1 1 13rem"
          emptyLabel="All categories"
          isSelectable={({ isActive }) => isActive}
          value={query.categoryId}
          onChange={(categoryId) => updateQuery({ categoryId })}
        />
        <NativeSelect
          aria-label="Missing details"
          flex="1 1 13rem"
          data={MISSING_OPTIONS}
          value={query.missing ?? ''}
          onChange={(event) => updateQuery({ missing: event.currentTarget.value })}
        />
      </Group>
      <Group justify="space-between">
        <SegmentedControl
          aria-label="Status"
          data={statusOptions}
          value={query.status}
          onChange={(status) => updateQuery({ status })}
        />
        <SegmentedControl
          aria-label="Order"
          data={SORT_OPTIONS}
          value={query.sort}
          onChange={(sort) => updateQuery({ sort })}
        />
      </Group>
    </>
  );
}
