import type { GuideOverview } from '@lookabout/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchJson } from '@/services/api-client';

export function useOverview(): UseQueryResult<GuideOverview> {
  return useQuery({ queryKey: ['overview'], queryFn: () => fetchJson<GuideOverview>('/overview') });
}
