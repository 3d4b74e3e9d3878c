import type { Feature, Point } from 'geojson';
import Papa from 'papaparse';
import { FORMULA_PATTERN } from './formula-escape';
import {
  EXPORT_FIELDS,
  EXPORT_HEADERS,
  getExportValues,
  PROPERTY_FIELDS,
  type ExportablePlace,
} from './place-cells';

/** Without the byte order mark, Excel reads UTF-8 as the system's legacy encoding. */
export function formatPlacesCsv(places: ExportablePlace[]): string {
  const headers = EXPORT_FIELDS.map((field) => EXPORT_HEADERS[field]);
  const rows = places
    .map(getExportValues)
    .map((values) => EXPORT_FIELDS.map((field) => values[field]));
  const csv = Papa.unparse([headers, ...rows], {
    escapeFormulae: FORMULA_PATTERN,
    // LibreOffice also splits unquoted cells at semicolons and tabs.
    quotes: (value: unknown) => typeof value === 'string' && /[;\t]/.test(value),
  });
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}

export function createPlaceFeature(place: ExportablePlace): Feature<Point> {
  const values = getExportValues(place);
  return {
    type: 'Feature',
    id: place.id,
    geometry: { type: 'Point', coordinates: [place.lon, place.lat] },
    properties: Object.fromEntries(
      PROPERTY_FIELDS.map((field) => [EXPORT_HEADERS[field], values[field]]),
    ),
  };
}
