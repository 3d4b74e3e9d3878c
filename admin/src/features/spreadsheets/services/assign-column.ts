import { IMPORT_FIELDS, type ColumnMapping, type ImportField } from '@lookabout/domain';

/**
 * Returns `mapping` with the column `header` read as `newField`, or ignored for null. Every field
 * is explicit in the result, so the server's suggestions change no other column.
 */
export function assignColumn(
  mapping: ColumnMapping,
  header: string,
  newField: ImportField | null,
): ColumnMapping {
  const newMapping: ColumnMapping = {};
  for (const field of IMPORT_FIELDS) {
    newMapping[field] = mapping[field] === header ? null : (mapping[field] ?? null);
  }
  if (newField) newMapping[newField] = header;
  return newMapping;
}
