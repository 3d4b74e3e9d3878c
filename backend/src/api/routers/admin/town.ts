import {
  boundsTextSchema,
  createFormEditSchema,
  legalTextsSchema,
  MAX_EXTRACT_UPLOAD_BYTE_SIZE,
  operatorDetailsSchema,
  townBasicsSchema,
} from '@lookabout/domain';
import { uploadBodySchema, uploadQuerySchema } from '../../../schemas/admin-requests';
import { findMapImport, queueMapImport } from '../../../services/map-imports';
import { findTownSettings, saveTownBasics, saveTownDetails } from '../../../services/town-editing';
import type { Router } from '../../router';

/** Fits both texts and their base values, at three bytes a character. */
const MAX_LEGAL_TEXTS_BYTE_SIZE = 2_000_000;

const basicsOptions = { schema: { body: createFormEditSchema(townBasicsSchema) } };
const operatorOptions = { schema: { body: createFormEditSchema(operatorDetailsSchema) } };
const legalTextsOptions = {
  schema: { body: createFormEditSchema(legalTextsSchema) },
  bodyLimit: MAX_LEGAL_TEXTS_BYTE_SIZE,
};
const extractUploadOptions = {
  schema: {
    querystring: uploadQuerySchema.extend({ bounds: boundsTextSchema.optional() }),
    body: uploadBodySchema,
  },
  bodyLimit: MAX_EXTRACT_UPLOAD_BYTE_SIZE,
};

export const townRouter: Router = (app, { database }) => {
  app.get('/admin/api/town', () => findTownSettings(database));

  app.put('/admin/api/town', basicsOptions, ({ body }) => saveTownBasics(database, body));

  app.put('/admin/api/town/operator', operatorOptions, ({ body }) =>
    saveTownDetails(database, body),
  );

  app.put('/admin/api/town/legal-texts', legalTextsOptions, ({ body }) =>
    saveTownDetails(database, body),
  );

  app.get('/admin/api/map-import', () => findMapImport(database));

  app.post('/admin/api/map-import', extractUploadOptions, async ({ query, body }, reply) => {
    await queueMapImport(database, { ...query, content: body });
    return reply.code(202).send();
  });
};
