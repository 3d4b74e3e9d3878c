import type { Database } from '../src/core/database';
import { placeImages } from '../src/models/place-image';
import { writeContent } from '../src/services/content-transaction';
import { markPlacesChanged } from '../src/services/place-records';
import { storeFile } from '../src/services/stored-files';
import { saveTown, type TownFields } from '../src/services/town-settings';

export function storeTown(database: Database, overrides: Partial<TownFields> = {}) {
  const fields = { name: 'Testford', timeZone: 'Europe/Berlin', countryCode: 'DE', ...overrides };
  return writeContent(database, (change) => saveTown(change, fields));
}

/** Stores an image whose files contain the texts "photo {id}" and "thumbnail {id}". */
export function storeImage(
  database: Database,
  { id = 'image-1', placeId = 'place-1', sortOrder = 0 } = {},
) {
  return writeContent(database, async (change) => {
    const fileName = await storeFile(change, Buffer.from(`photo ${id}`), 'jpg');
    const thumbnailFileName = await storeFile(change, Buffer.from(`thumbnail ${id}`), 'jpg');
    const image = { id, placeId, sortOrder, fileName, thumbnailFileName, width: 1024, height: 768 };
    await change.transaction.insert(placeImages).values(image);
    await markPlacesChanged(change, [placeId]);
    return image;
  });
}
