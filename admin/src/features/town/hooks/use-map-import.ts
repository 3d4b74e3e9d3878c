import type { MapImport, MapImportStatus } from '@lookabout/domain';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { showError, showSuccess, showWarning } from '@/services/toasts';
import { fetchMapImport } from '../services/town.api';

const QUERY_KEY = ['map-import'];
const POLL_INTERVAL_MS = 1000;

export function useMapImport(): UseQueryResult<MapImport | null> {
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: fetchMapImport,
    refetchInterval: ({ state }) => state.data?.status.state === 'running' && POLL_INTERVAL_MS,
  });
}

function announceOutcome(status?: MapImportStatus): void {
  if (status?.state === 'failed') showError(new Error(`The map import failed. ${status.message}`));
  if (status?.state !== 'succeeded') return;

  showSuccess('The map and its places are published.');
  if (status.result.holidayWarning) showWarning(status.result.holidayWarning);
}

/** When a running import ends, announces that on any screen and refetches all data. */
export function useMapImportCompletion(): void {
  const queryClient = useQueryClient();
  const isRunning = useMapImport().data?.status.state === 'running';

  useEffect(() => {
    if (!isRunning) return;
    return () => {
      announceOutcome(queryClient.getQueryData<MapImport | null>(QUERY_KEY)?.status);
      void queryClient.invalidateQueries();
    };
  }, [isRunning, queryClient]);
}
