import type { EditablePlace, PlaceInput, PlaceUpdate } from '@lookabout/domain';
import { apiClient, fetchJson } from '@/services/api-client';

export function fetchPlace(placeId: string): Promise<EditablePlace> {
  return fetchJson(`/places/${encodeURIComponent(placeId)}`);
}

export async function createPlace(fields: PlaceInput): Promise<EditablePlace> {
  return (await apiClient.post<EditablePlace>('/places', fields)).data;
}

/** Fails with status 409 if the stored fields are no longer those of `basePlace`. */
export async function updatePlace(
  basePlace: EditablePlace,
  fields: PlaceInput,
): Promise<EditablePlace> {
  const update: PlaceUpdate = { ...fields, baseFieldsHash: basePlace.fieldsHash };
  return (await apiClient.put<EditablePlace>(`/places/${encodeURIComponent(basePlace.id)}`, update))
    .data;
}
