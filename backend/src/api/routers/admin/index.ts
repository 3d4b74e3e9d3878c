import type { Router } from '../../router';
import { adminApi } from './admin-api';
import { consoleFilesRouter } from './console-files';

export const adminRouter: Router = async (app, context) => {
  // /openapi.json describes only the public API.
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, hide: true };
  });
  await app.register(adminApi, context);
  await app.register(consoleFilesRouter, context);
};
