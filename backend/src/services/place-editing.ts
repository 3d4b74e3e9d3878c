import { hash, randomUUID } from 'node:crypto';
import {
  containsCoordinate,
  placeInputSchema,
  type BulkPlaceUpdate,
  type Coordinate,
  type EditablePlace,
  type PlaceInput,
  type PlaceUpdate,
} from '@lookabout/domain';
import type { Database, QueryExecutor } from '../core/database';
import { ConflictError, InvalidInputError, NotFoundError } from '../core/errors';
import { ensureCategory } from './category-editing';
import { writeContent, type ContentChange } from './content-transaction';
import { applyOperatorEdit } from './operator-edits';
import { listPlaceImages } from './place-images';
import {
  createPlaceRecord,
  loadPlaceRecords,
  savePlaceRecords,
  type PlaceRecord,
} from './place-records';
import { getFilePath } from './stored-files';
import { findTown } from './town-settings';

const INPUT_FIELDS = placeInputSchema.keyof().options;

function pickInputFields(record: PlaceRecord): PlaceInput {
  return Object.fromEntries(INPUT_FIELDS.map((field) => [field, record[field]])) as PlaceInput;
}

function hashInputFields(record: PlaceRecord): string {
  return hash('sha256', JSON.stringify(pickInputFields(record)));
}

async function getPlaceRecord(executor: QueryExecutor, placeId: string): Promise<PlaceRecord> {
  const records = await loadPlaceRecords(executor, [placeId]);
  if (records.length === 0) throw new NotFoundError(`No place has the id "${placeId}".`);
  return records[0];
}

async function assertWithinTown(executor: QueryExecutor, coordinate: Coordinate): Promise<void> {
  const bounds = (await findTown(executor))?.bounds;
  if (bounds && !containsCoordinate(bounds, coordinate)) {
    throw new InvalidInputError('This position is outside the town', 'lat');
  }
}

export async function getEditablePlace(
  executor: QueryExecutor,
  placeId: string,
): Promise<EditablePlace> {
  const record = await getPlaceRecord(executor, placeId);
  const images = await listPlaceImages(executor, placeId);
  return {
    id: record.id,
    fields: pickInputFields(record),
    fieldsHash: hashInputFields(record),
    photos: images.map(({ id, caption, credit, thumbnailFileName }) => ({
      id,
      caption,
      credit,
      thumbnailUrl: getFilePath(thumbnailFileName),
    })),
    deleted: record.deleted,
    isMissingFromExtract: record.isMissingFromExtract,
    hasGeneratedHours: record.hoursExpression !== null,
  };
}

async function saveFields(
  change: ContentChange,
  record: PlaceRecord,
  fields: PlaceInput,
): Promise<EditablePlace> {
  await ensureCategory(change, fields.categoryId, 'categoryId');
  await savePlaceRecords(change, [applyOperatorEdit(record, fields)]);
  return getEditablePlace(change.transaction, record.id);
}

export function createPlace(database: Database, fields: PlaceInput): Promise<EditablePlace> {
  return writeContent(database, async (change) => {
    await assertWithinTown(change.transaction, fields);
    return saveFields(change, createPlaceRecord({ id: randomUUID(), ...fields }), fields);
  });
}

/** Throws `ConflictError` unless the stored fields are still those of `baseFieldsHash`. */
export function updatePlace(
  database: Database,
  placeId: string,
  { baseFieldsHash, ...fields }: PlaceUpdate,
): Promise<EditablePlace> {
  return writeContent(database, async (change) => {
    const record = await getPlaceRecord(change.transaction, placeId);
    if (hashInputFields(record) !== baseFieldsHash) {
      throw new ConflictError('This place was changed while you were editing it.');
    }
    // A place that smaller bounds have left outside the town stays editable.
    const hasMoved = fields.lat !== record.lat || fields.lon !== record.lon;
    if (hasMoved) await assertWithinTown(change.transaction, fields);
    return saveFields(change, record, fields);
  });
}

/** Applies `changes` to all places in one content version. Unknown ids are ignored. */
export function updatePlaces(
  database: Database,
  { placeIds, changes: { categoryId, ...flags } }: BulkPlaceUpdate,
): Promise<void> {
  return writeContent(database, async (change) => {
    if (categoryId) await ensureCategory(change, categoryId, 'categoryId');
    const records = await loadPlaceRecords(change.transaction, placeIds);
    await savePlaceRecords(
      change,
      records.map((record) => ({
        ...(categoryId ? applyOperatorEdit(record, { categoryId }) : record),
        ...flags,
      })),
    );
  });
}
