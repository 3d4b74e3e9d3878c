import type { PlaceImportOptions, PlaceImportReport } from '@lookabout/domain';
import { uploadFile } from '@/services/api-client';

function toQueryParameters({ mapping = {}, defaultCategoryId }: PlaceImportOptions): object {
  const columnEntries = Object.entries(mapping).map(
    ([field, header]) => [field, header ?? ''] as const,
  );
  return { ...Object.fromEntries(columnEntries), defaultCategoryId };
}

export function previewImport(file: File, options: PlaceImportOptions): Promise<PlaceImportReport> {
  return uploadFile('/import/preview', file, { params: toQueryParameters(options) });
}

export function applyImport(file: File, options: PlaceImportOptions): Promise<PlaceImportReport> {
  return uploadFile('/import', file, { params: toQueryParameters(options) });
}
