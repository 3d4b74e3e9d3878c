import {
  boundsTextSchema,
  legalTextsSchema,
  MAX_EXTRACT_UPLOAD_BYTE_SIZE,
  operatorDetailsSchema,
  townBasicsSchema,
} from '@lookabout/domain';
import { uploadBodySchema, uploadQuerySchema } from '../../../schemas/admin-requests';
import { findMapImport, queueMapImport } from '../../../services/map-imports';
import { findTownSettings, saveTownBasics, saveTownDetails } from '../../../services/town-editing';
import type { Router } from '../../router';

const extractUploadOptions = {
  schema: {
    querystring: uploadQuerySchema.extend({ bounds: boundsTextSchema.optional() }),
    body: uploadBodySchema,
  },
  bodyLimit: MAX_EXTRACT_UPLOAD_BYTE_SIZE,
};

export const townRouter: Router = (app, { database }) => {
  app.get('/admin/api/town', () => findTownSettings(database));

  app.put('/admin/api/town', { schema: { body: townBasicsSchema } }, ({ body }) =>
    saveTownBasics(database, body),
  );

  app.put('/admin/api/town/operator', { schema: { body: operatorDetailsSchema } }, ({ body }) =>
    saveTownDetails(database, body),
  );

  app.put('/admin/api/town/legal-texts', { schema: { body: legalTextsSchema } }, ({ body }) =>
    saveTownDetails(database, body),
  );

  app.get('/admin/api/map-import', () => findMapImport(database));

  app.post('/admin/api/map-import', extractUploadOptions, async ({ query, body }, reply) => {
    await queueMapImport(database, { ...query, content: body });
    return reply.code(202).send();
  });
};
