import { pageNumberSchema } from '@lookabout/domain';
import { z } from 'zod';
import { deleteFeedback, getInboxPage } from '../../../services/feedback-inbox';
import { resendFeedback } from '../../../services/feedback-messages';
import type { Router } from '../../router';

const pageSchema = { querystring: z.object({ page: pageNumberSchema }) };
const messageSchema = { params: z.object({ id: z.uuid() }) };

export const inboxRouter: Router = (app, { database }) => {
  app.get('/admin/api/feedback', { schema: pageSchema }, ({ query }) =>
    getInboxPage(database, query.page),
  );

  app.post('/admin/api/feedback/:id/resend', { schema: messageSchema }, ({ params }) =>
    resendFeedback(database, params.id),
  );

  app.delete('/admin/api/feedback/:id', { schema: messageSchema }, ({ params }) =>
    deleteFeedback(database, params.id),
  );
};
