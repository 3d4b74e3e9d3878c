import type {
  BulkPlaceUpdate,
  PlaceTableQuery,
  PlaceTableRow,
  ResultPage,
} from '@lookabout/domain';
import { apiClient, fetchJson } from '@/services/api-client';

export function fetchPlacePage(query: PlaceTableQuery): Promise<ResultPage<PlaceTableRow>> {
  return fetchJson('/places', query);
}

/** Returns the ids on all pages of `query`. */
export function fetchPlaceIds(query: PlaceTableQuery): Promise<string[]> {
  return fetchJson('/place-ids', query);
}

export async function updatePlaces(update: BulkPlaceUpdate): Promise<void> {
  await apiClient.patch('/places', update);
}
