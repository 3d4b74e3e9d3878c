import type {
  Bounds,
  LegalTexts,
  MapImport,
  OperatorDetails,
  TownBasics,
  TownSettings,
} from '@lookabout/domain';
import { apiClient, fetchJson, uploadFile } from '@/services/api-client';

export function fetchTown(): Promise<TownSettings | null> {
  return fetchJson('/town');
}

export async function saveTownBasics(basics: TownBasics): Promise<void> {
  await apiClient.put('/town', basics);
}

export async function saveOperatorDetails(details: OperatorDetails): Promise<void> {
  await apiClient.put('/town/operator', details);
}

export async function saveLegalTexts(texts: LegalTexts): Promise<void> {
  await apiClient.put('/town/legal-texts', texts);
}

export function fetchMapImport(): Promise<MapImport | null> {
  return fetchJson('/map-import');
}

/** The inverse of `boundsTextSchema`. */
export function formatBounds({ west, south, east, north }: Bounds): string {
  return [west, south, east, north].join(', ');
}

/** Without `bounds`, the whole extract is imported. */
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
