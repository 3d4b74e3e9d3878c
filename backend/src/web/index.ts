import type { Router } from '../api/router';
import { cachePerRevision } from '../services/revision-cache';
import { loadWebContent } from '../services/web-content';
import { assetsRouter } from './routers/assets';
import { geoJsonRouter } from './routers/geojson';
import { pagesRouter } from './routers/pages';
import { sitemapRouter } from './routers/sitemap';
import type { WebContext } from './web-context';

export const webRouter: Router = async (app, { database, config }) => {
  const getContent = cachePerRevision(database, () => loadWebContent(database));
  const context: WebContext = { database, config, getContent };

  await app.register(assetsRouter);
  await app.register(geoJsonRouter, context);
  await app.register(pagesRouter, context);
  await app.register(sitemapRouter, context);
};
