import type { EditablePlace, PlaceInput } from '@lookabout/domain';
import { buildSchedule, buildTown } from '@lookabout/domain/test';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpDatabase } from '../../test/scoped-fixtures';
import { storeImage, storeTown } from '../../test/store-content';
import { storePlaces } from '../../test/store-places';
import type { Database } from '../core/database';
import { ConflictError } from '../core/errors';
import { getCurrentRevision } from './content-transaction';
import { createPlace, getEditablePlace, updatePlace, updatePlaces } from './place-editing';
import { loadPlaceRecords } from './place-records';

let database: Database;
let place: EditablePlace;

beforeEach(async () => {
  ({ database } = await setUpDatabase());
  await storeTown(database, { bounds: buildTown().bounds });
  await storePlaces(database, { ...buildSchedule({}), hoursExpression: 'Mo 09:00-18:00' });
  place = await getEditablePlace(database, 'place-1');
});

function saveEdit(changes: Partial<PlaceInput>) {
  return updatePlace(database, place.id, {
    ...place.fields,
    ...changes,
    baseFieldsHash: place.fieldsHash,
  });
}

describe('createPlace', () => {
  it('accepts a built-in category that no place has used', async () => {
    const { fields } = await createPlace(database, { ...place.fields, categoryId: 'cafe' });

    expect(fields).toEqual({ ...place.fields, categoryId: 'cafe' });
  });

  it.each([
    ['categoryId', 'unknown'],
    ['lat', 10],
  ])('refuses the %s %s', async (field, value) => {
    await expect(createPlace(database, { ...place.fields, [field]: value })).rejects.toMatchObject({
      field,
    });
  });
});

describe('updatePlace', () => {
  it('protects only the changed field against OSM imports', async () => {
    await saveEdit({ name: 'City Museum' });

    expect(await loadPlaceRecords(database)).toMatchObject([{ editedFields: ['name'] }]);
  });

  it('keeps the content version without a change', async () => {
    const revision = await getCurrentRevision(database);

    await saveEdit({});

    expect(await getCurrentRevision(database)).toEqual(revision);
  });

  it('stops generating hours once they are edited', async () => {
    const { hasGeneratedHours } = await saveEdit(buildSchedule({ closes: '20:00' }));

    expect(hasGeneratedHours).toBe(false);
  });

  it('refuses a save over a newer edit', async () => {
    await saveEdit({ name: 'City Museum' });

    await expect(saveEdit({ street: 'Mill Lane 3' })).rejects.toThrow(ConflictError);
  });

  it('accepts one of two simultaneous saves', async () => {
    const results = await Promise.allSettled([saveEdit({ name: 'A' }), saveEdit({ name: 'B' })]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('accepts a save after a photo was added', async () => {
    await storeImage(database);

    expect((await saveEdit({ name: 'City Museum' })).fields.name).toBe('City Museum');
  });

  it('refuses a move out of the town', async () => {
    await expect(saveEdit({ lon: 9 })).rejects.toThrow('outside the town');
  });

  it('accepts an edit of a place that is already outside the town', async () => {
    await storeTown(database, { bounds: { west: 1, south: 1, east: 2, north: 2 } });

    expect((await saveEdit({ name: 'City Museum' })).fields.name).toBe('City Museum');
  });
});

describe('updatePlaces', () => {
  it('deletes only the given places', async () => {
    await storePlaces(database, { id: 'place-2' });

    await updatePlaces(database, { placeIds: ['place-2'], changes: { deleted: true } });

    expect(await loadPlaceRecords(database)).toMatchObject([{ deleted: false }, { deleted: true }]);
  });

  it('restores a place with its fields and photos', async () => {
    await storeImage(database);
    const publishedPlace = await getEditablePlace(database, place.id);
    await updatePlaces(database, { placeIds: [place.id], changes: { deleted: true } });

    await updatePlaces(database, { placeIds: [place.id], changes: { deleted: false } });

    expect(await getEditablePlace(database, place.id)).toEqual(publishedPlace);
  });

  it('protects a changed category against OSM imports', async () => {
    await updatePlaces(database, { placeIds: [place.id], changes: { categoryId: 'castle' } });

    expect(await loadPlaceRecords(database)).toMatchObject([
      { categoryId: 'castle', editedFields: ['categoryId'] },
    ]);
  });
});
