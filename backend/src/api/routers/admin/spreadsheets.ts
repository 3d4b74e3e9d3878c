import { EXPORT_FORMATS, MAX_IMPORT_BYTE_SIZE, type ExportFormat } from '@lookabout/domain';
import { z } from 'zod';
import { placeImportQuerySchema, uploadBodySchema } from '../../../schemas/admin-requests';
import { exportPlaces } from '../../../services/place-export';
import { importPlaces, previewPlaceImport } from '../../../services/place-import';
import type { Router } from '../../router';

const CONTENT_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv; charset=utf-8',
  geojson: 'application/geo+json',
};

const importOptions = {
  schema: { querystring: placeImportQuerySchema, body: uploadBodySchema },
  bodyLimit: MAX_IMPORT_BYTE_SIZE,
};
const exportSchema = { params: z.object({ format: z.enum(EXPORT_FORMATS) }) };

export const spreadsheetsRouter: Router = (app, { database }) => {
  app.post('/admin/api/import/preview', importOptions, async ({ query, body }) => {
    const file = { name: query.fileName, bytes: body };
    return (await previewPlaceImport(database, file, query.options)).report;
  });

  app.post('/admin/api/import', importOptions, async ({ query, body }) => {
    const file = { name: query.fileName, bytes: body };
    return (await importPlaces(database, file, query.options)).report;
  });

  app.get(
    '/admin/api/export/:format',
    { schema: exportSchema },
    async ({ params: { format } }, reply) => {
      const content = await exportPlaces(database, format);
      return reply
        .type(CONTENT_TYPES[format])
        .header('Content-Disposition', `attachment; filename="places.${format}"`)
        .send(content);
    },
  );
};
