import { TOWN_CENTER } from '@lookabout/domain/test';
import type { Database } from '../src/core/database';
import { ensureBuiltInCategories } from '../src/services/category-records';
import { writeContent } from '../src/services/content-transaction';
import {
  createPlaceRecord,
  savePlaceRecords,
  type PlaceRecord,
} from '../src/services/place-records';

/** Stores one place per argument in one content version. Ids default to "place-1", "place-2", … */
export function storePlaces(
  database: Database,
  ...overrides: Partial<PlaceRecord>[]
): Promise<PlaceRecord[]> {
  const records = overrides.map((fields, index) =>
    createPlaceRecord({
      id: `place-${index + 1}`,
      categoryId: 'museum',
      name: 'Town Museum',
      ...TOWN_CENTER,
      ...fields,
    }),
  );
  return writeContent(database, async (change) => {
    await ensureBuiltInCategories(
      change,
      records.map((record) => record.categoryId),
    );
    return savePlaceRecords(change, records);
  });
}
