import { categoryInputSchema, createFormEditSchema } from '@lookabout/domain';
import { z } from 'zod';
import { idParamsSchema } from '../../../schemas/admin-requests';
import {
  createCategory,
  deleteCategory,
  listCategoryDetails,
  updateCategory,
} from '../../../services/category-editing';
import { searchIcons } from '../../../services/icon-search';
import type { Router } from '../../router';

const iconQuerySchema = z.object({ search: z.string().default('') });

export const categoriesRouter: Router = (app, { database }) => {
  app.get('/admin/api/categories', () => listCategoryDetails(database));

  app.post('/admin/api/categories', { schema: { body: categoryInputSchema } }, ({ body }) =>
    createCategory(database, body),
  );

  app.put(
    '/admin/api/categories/:id',
    { schema: { params: idParamsSchema, body: createFormEditSchema(categoryInputSchema) } },
    ({ params, body }) => updateCategory(database, params.id, body),
  );

  app.delete('/admin/api/categories/:id', { schema: { params: idParamsSchema } }, ({ params }) =>
    deleteCategory(database, params.id),
  );

  app.get('/admin/api/icons', { schema: { querystring: iconQuerySchema } }, ({ query }) =>
    searchIcons(query.search),
  );
};
