import type {
  Bounds,
  FormEdit,
  LegalTexts,
  MapImport,
  OperatorDetails,
  TownBasics,
  TownBasicsResult,
  TownSettings,
} from '@lookabout/domain';
import { apiClient, fetchJson, uploadFile } from '@/services/api-client';

export function fetchTown(): Promise<TownSettings | null> {
  return fetchJson('/town');
}

export async function saveTownBasics(edit: FormEdit<TownBasics>): Promise<TownBasicsResult> {
  return (await apiClient.put<TownBasicsResult>('/town', edit)).data;
}

export async function saveOperatorDetails(edit: FormEdit<OperatorDetails>): Promise<void> {
  await apiClient.put('/town/operator', edit);
}

export async function saveLegalTexts(edit: FormEdit<LegalTexts>): Promise<void> {
  await apiClient.put('/town/legal-texts', edit);
}

export function fetchMapImport(): Promise<MapImport | null> {
  return fetchJson('/map-import');
}

/** The inverse of `boundsTextSchema`. */
export function formatBounds({ west, south, east, north }: Bounds): string {
  return [west, south, east, north].join(', ');
}

/** `bounds` defaults to the extent of the buildings in `file`. */
export function uploadExtract(
  file: File,
  bounds: Bounds | undefined,
  onProgress: (fraction: number) => void,
): Promise<void> {
  return uploadFile('/map-import', file, {
    params: { bounds: bounds && formatBounds(bounds) },
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
