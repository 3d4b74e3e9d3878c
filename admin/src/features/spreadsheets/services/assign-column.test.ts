import { expect, it } from 'vitest';
import { assignColumn } from './assign-column';

it('moves a column to another field', () => {
  expect(assignColumn({ name: 'Text' }, 'Text', 'description')).toMatchObject({
    name: null,
    description: 'Text',
  });
});

it('ignores one column and keeps the others', () => {
  expect(assignColumn({ name: 'Name', phone: 'Fax' }, 'Fax', null)).toMatchObject({
    name: 'Name',
    phone: null,
  });
});

it('leaves no field to a new suggestion', () => {
  expect(assignColumn({}, 'Name', 'name').website).toBeNull();
});
