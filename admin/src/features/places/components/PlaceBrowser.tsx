import { Stack } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/QueryState';
import { useTableQuery } from '../hooks/use-table-query';
import { fetchPlacePage } from '../services/place-table.api';
import { EmptyTable } from './EmptyTable';
import { PlaceFilters } from './PlaceFilters';
import { PlaceResults } from './PlaceResults';

export function PlaceBrowser(): ReactElement {
  const [tableQuery] = useTableQuery();
  const pageQuery = useQuery({
    queryKey: ['places', tableQuery],
    queryFn: () => fetchPlacePage(tableQuery),
    placeholderData: keepPreviousData,
  });
  const { status, search, categoryId, missing } = tableQuery;
  // A new key clears the selection, so that no action affects a place that the filters hide.
  const filterKey = [status, search, categoryId, missing].join();

  return (
    <Stack gap="lg">
      <PlaceFilters />
      <QueryState query={pageQuery} errorTitle="The places could not be loaded">
        {(resultPage) =>
          resultPage.totalCount === 0 ? (
            <EmptyTable />
          ) : (
            <PlaceResults key={filterKey} {...resultPage} />
          )
        }
      </QueryState>
    </Stack>
  );
}
