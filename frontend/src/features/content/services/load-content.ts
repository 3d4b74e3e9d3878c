import type { SqlConnection } from '@/adapters/sqlite';
import { selectRows } from '@/services/database/transaction';
import { useContent } from '../store';
import type { Content } from '../types';

const SELECT_CATEGORIES = `
  SELECT json_group_array(json_object(
    'id', id, 'name', name, 'icon', icon, 'parentId', parent_id, 'sortOrder', sort_order
  )) FROM categories`;

const SELECT_OPENING_HOURS = `
  SELECT json_group_array(json_object(
    'weekday', weekday, 'opens', opens, 'closes', closes, 'note', note
  ) ORDER BY sort_order) FROM opening_hours WHERE place_id = places.id`;

const SELECT_SPECIAL_HOURS = `
  SELECT json_group_array(json_object(
    'startDate', start_date, 'endDate', end_date, 'opens', opens, 'closes', closes, 'note', note
  ) ORDER BY sort_order) FROM special_hours WHERE place_id = places.id`;

const SELECT_IMAGES = `
  SELECT json_group_array(json_object(
    'id', id, 'placeId', place_id, 'url', url, 'byteSize', byte_size,
    'width', width, 'height', height, 'caption', caption, 'credit', credit,
    'thumbnailUrl', thumbnail_url, 'thumbnailByteSize', thumbnail_byte_size
  ) ORDER BY sort_order) FROM images WHERE place_id = places.id`;

const SELECT_PLACES = `
  SELECT json_group_array(json_object(
    'id', id, 'categoryId', category_id, 'name', name,
    'description', description, 'descriptionCredit', description_credit,
    'lat', lat, 'lon', lon, 'street', street, 'postcode', postcode, 'city', city,
    'phone', phone, 'email', email, 'website', website,
    'isBusiness', json(iif(is_business, 'true', 'false')),
    'wheelchair', wheelchair, 'keywords', json(keywords_json), 'hoursText', hours_text,
    'openingHours', (${SELECT_OPENING_HOURS}),
    'specialHours', (${SELECT_SPECIAL_HOURS}),
    'images', (${SELECT_IMAGES})
  )) FROM places`;

// SQLite assembles one JSON text, so that no JavaScript runs per row or column.
const SELECT_CONTENT = `
  SELECT json_object(
    'town', json(details_json), 'categories', (${SELECT_CATEGORIES}), 'places', (${SELECT_PLACES})
  ) AS json FROM town`;

/** Fills `useContent` from SQLite. */
export async function loadContent(sqlite: SqlConnection): Promise<void> {
  const [{ json }] = await selectRows<{ json: string }>(sqlite, SELECT_CONTENT);
  useContent.setState(JSON.parse(json) as Content);
}
