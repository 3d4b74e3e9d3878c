import type { MapImport } from '@lookabout/domain';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchMapImport } from '../services/town.api';

const POLL_INTERVAL_MS = 1000;

export function useMapImport(): UseQueryResult<MapImport | null> {
  return useQuery({
    queryKey: ['map-import'],
    queryFn: fetchMapImport,
    refetchInterval: ({ state }) => state.data?.status.state === 'running' && POLL_INTERVAL_MS,
  });
}

/** Refetches all data when a running import ends: it changes the town, the categories and the places. */
export function useRefreshAfterMapImport(): void {
  const queryClient = useQueryClient();
  const isRunning = useMapImport().data?.status.state === 'running';

  useEffect(() => {
    if (isRunning) return () => void queryClient.invalidateQueries();
  }, [isRunning, queryClient]);
}
