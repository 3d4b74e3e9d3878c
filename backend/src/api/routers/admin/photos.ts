import { createFormEditSchema, MAX_PHOTO_BYTE_SIZE, photoTextsSchema } from '@lookabout/domain';
import { z } from 'zod';
import {
  idParamsSchema,
  uploadBodySchema,
  uploadQuerySchema,
} from '../../../schemas/admin-requests';
import {
  addPlaceImage,
  removePlaceImage,
  reorderPlaceImages,
  updatePlaceImage,
} from '../../../services/place-images';
import type { Router } from '../../router';

const photoOrderSchema = z.object({ photoIds: z.array(z.string()) });

export const photosRouter: Router = (app, { database }) => {
  app.post(
    '/admin/api/places/:id/photos',
    {
      schema: { params: idParamsSchema, querystring: uploadQuerySchema, body: uploadBodySchema },
      bodyLimit: MAX_PHOTO_BYTE_SIZE,
    },
    ({ params, query, body }) => addPlaceImage(database, params.id, { ...query, content: body }),
  );

  app.put(
    '/admin/api/places/:id/photo-order',
    { schema: { params: idParamsSchema, body: photoOrderSchema } },
    ({ params, body }) => reorderPlaceImages(database, params.id, body.photoIds),
  );

  app.put(
    '/admin/api/photos/:id',
    { schema: { params: idParamsSchema, body: createFormEditSchema(photoTextsSchema) } },
    ({ params, body }) => updatePlaceImage(database, params.id, body),
  );

  app.delete('/admin/api/photos/:id', { schema: { params: idParamsSchema } }, ({ params }) =>
    removePlaceImage(database, params.id),
  );
};
