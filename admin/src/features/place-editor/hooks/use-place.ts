import type { EditablePlace } from '@lookabout/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchPlace } from '../services/place.api';

export function usePlace(placeId: string): UseQueryResult<EditablePlace> {
  // The form starts from the first data, which must not come from an earlier visit.
  return useQuery({ queryKey: ['place', placeId], queryFn: () => fetchPlace(placeId), gcTime: 0 });
}
