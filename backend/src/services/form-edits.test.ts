import { expect, it } from 'vitest';
import { applyFormEdit } from './form-edits';

const BASE_FIELDS = { name: 'Tourist office', phone: '111' };
const RENAMING_EDIT = {
  fields: { ...BASE_FIELDS, name: 'Visitor centre' },
  baseFields: BASE_FIELDS,
};

it('keeps the newer value of a field that the edit does not change', () => {
  expect(applyFormEdit({ ...BASE_FIELDS, phone: '222' }, RENAMING_EDIT)).toEqual({
    name: 'Visitor centre',
    phone: '222',
  });
});

it('refuses to replace a newer value, and quotes it', () => {
  expect(() => applyFormEdit({ ...BASE_FIELDS, name: 'Town hall' }, RENAMING_EDIT)).toThrow(
    'Someone else changed this to “Town hall”',
  );
});

it('does not quote a long text', () => {
  expect(() => applyFormEdit({ ...BASE_FIELDS, name: 'x'.repeat(201) }, RENAMING_EDIT)).toThrow(
    'Someone else changed this while you were editing.',
  );
});

it('accepts a change that is already stored', () => {
  expect(applyFormEdit(RENAMING_EDIT.fields, RENAMING_EDIT)).toEqual(RENAMING_EDIT.fields);
});

it('replaces the value of a field that has no base value', () => {
  const edit = { ...RENAMING_EDIT, baseFields: {} };

  expect(applyFormEdit({ ...BASE_FIELDS, name: 'Town hall' }, edit).name).toBe('Visitor centre');
});
