import type { TownSettings } from '@lookabout/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchTown } from '../services/town.api';

/** The data is null until the town is first saved. */
export function useTown(): UseQueryResult<TownSettings | null> {
  return useQuery({ queryKey: ['town'], queryFn: fetchTown });
}
