// Each statement takes one JSON array as its parameter, because a native call per row is slow.
// The `key` of `json_each` is the array index.

export const INSERT_CATEGORIES = `
  INSERT INTO categories (id, name, icon, parent_id, sort_order)
  SELECT value ->> 'id', value ->> 'name', value ->> 'icon', value ->> 'parentId',
    value ->> 'sortOrder'
  FROM json_each(?)`;

export const INSERT_PLACES = `
  INSERT INTO places (
    id, category_id, name, description,
    description_credit, lat, lon, street,
    postcode, city, phone, email,
    website, is_business, wheelchair, keywords_json,
    hours_text, updated_at
  )
  SELECT
    value ->> 'id', value ->> 'categoryId', value ->> 'name', value ->> 'description',
    value ->> 'descriptionCredit', value ->> 'lat', value ->> 'lon', value ->> 'street',
    value ->> 'postcode', value ->> 'city', value ->> 'phone', value ->> 'email',
    value ->> 'website', value ->> 'isBusiness', value ->> 'wheelchair', value -> 'keywords',
    value ->> 'hoursText', value ->> 'updatedAt'
  FROM json_each(?)`;

export const INSERT_OPENING_HOURS = `
  INSERT INTO opening_hours (place_id, sort_order, weekday, opens, closes, note)
  SELECT value ->> 'placeId', key, value ->> 'weekday', value ->> 'opens', value ->> 'closes',
    value ->> 'note'
  FROM json_each(?)`;

export const INSERT_SPECIAL_HOURS = `
  INSERT INTO special_hours (place_id, sort_order, start_date, end_date, opens, closes, note)
  SELECT value ->> 'placeId', key, value ->> 'startDate', value ->> 'endDate', value ->> 'opens',
    value ->> 'closes', value ->> 'note'
  FROM json_each(?)`;

export const INSERT_IMAGES = `
  INSERT INTO images (
    place_id, sort_order, id, url, byte_size,
    width, height, thumbnail_url, thumbnail_byte_size,
    caption, credit
  )
  SELECT
    value ->> 'placeId', key, value ->> 'id', value ->> 'url', value ->> 'byteSize',
    value ->> 'width', value ->> 'height', value ->> 'thumbnailUrl', value ->> 'thumbnailByteSize',
    value ->> 'caption', value ->> 'credit'
  FROM json_each(?)`;

/** Cascades to the places' hours and images. */
export const DELETE_PLACES = 'DELETE FROM places WHERE id IN (SELECT value FROM json_each(?))';

export const DELETE_FAVOURITES =
  'DELETE FROM favourites WHERE place_id IN (SELECT value FROM json_each(?))';

export const DELETE_NOTES = 'DELETE FROM notes WHERE place_id IN (SELECT value FROM json_each(?))';
