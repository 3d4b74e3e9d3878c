import type { FormEdit, TextFields } from '@lookabout/domain';
import { ConflictError } from '../core/errors';

const MAX_QUOTED_LENGTH = 200;

function describeConflict(storedText: string | null): string {
  const isQuotable = storedText && storedText.length <= MAX_QUOTED_LENGTH;
  const newValue = isQuotable ? ` to “${storedText}”` : '';
  return `Someone else changed this${newValue} while you were editing. Save again to replace their version.`;
}

/**
 * Applies the fields that `edit` changes to `storedRecord`. Throws `ConflictError` if one of them
 * was also changed, to another value, since the form was opened.
 */
export function applyFormEdit<Fields extends TextFields, StoredRecord extends Fields>(
  storedRecord: StoredRecord,
  { fields, baseFields }: FormEdit<Fields>,
): StoredRecord {
  const changes = Object.entries(fields).filter(([field, value]) => value !== baseFields[field]);
  for (const [field, value] of changes) {
    const storedValue = storedRecord[field];
    const isChangedRemotely = field in baseFields && storedValue !== baseFields[field];
    if (isChangedRemotely && storedValue !== value) {
      // An id means nothing to the operator.
      throw new ConflictError(describeConflict(field.endsWith('Id') ? null : storedValue), field);
    }
  }
  return { ...storedRecord, ...Object.fromEntries(changes) };
}
