import { bulkPlaceUpdateSchema, placeInputSchema, placeUpdateSchema } from '@lookabout/domain';
import { idParamsSchema } from '../../../schemas/admin-requests';
import {
  createPlace,
  getEditablePlace,
  updatePlace,
  updatePlaces,
} from '../../../services/place-editing';
import type { Router } from '../../router';

/** Fits the ids of 100,000 places. */
const MAX_BULK_BODY_BYTE_SIZE = 4_000_000;

export const placesRouter: Router = (app, { database }) => {
  app.post('/admin/api/places', { schema: { body: placeInputSchema } }, ({ body }) =>
    createPlace(database, body),
  );

  app.patch(
    '/admin/api/places',
    { schema: { body: bulkPlaceUpdateSchema }, bodyLimit: MAX_BULK_BODY_BYTE_SIZE },
    ({ body }) => updatePlaces(database, body),
  );

  app.get('/admin/api/places/:id', { schema: { params: idParamsSchema } }, ({ params }) =>
    getEditablePlace(database, params.id),
  );

  app.put(
    '/admin/api/places/:id',
    { schema: { params: idParamsSchema, body: placeUpdateSchema } },
    ({ params, body }) => updatePlace(database, params.id, body),
  );
};
