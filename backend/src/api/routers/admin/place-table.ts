import { placeTableQuerySchema, type GuideOverview } from '@lookabout/domain';
import { countUndeliveredMessages } from '../../../services/feedback-inbox';
import { createPlaceTable } from '../../../services/place-table';
import type { Router } from '../../router';

const schema = { querystring: placeTableQuerySchema };

export const placeTableRouter: Router = (app, { database }) => {
  const placeTable = createPlaceTable(database);

  app.get('/admin/api/places', { schema }, ({ query }) => placeTable.getPage(query));

  app.get('/admin/api/place-ids', { schema }, ({ query }) => placeTable.listPlaceIds(query));

  app.get('/admin/api/overview', async (): Promise<GuideOverview> => ({
    placeCounts: await placeTable.countPlaces(),
    undeliveredMessageCount: await countUndeliveredMessages(database),
  }));
};
