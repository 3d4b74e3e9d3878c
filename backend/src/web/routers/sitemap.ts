import { z } from 'zod';
import type { App } from '../../api/router';
import { NotFoundError } from '../../core/errors';
import { cachePerRevision } from '../../services/revision-cache';
import type { WebContent } from '../../services/web-content';
import { getListPath } from '../list-selection';
import { getPlacePath, LEGAL_PAGES, SHOPPING_PATH, TOWN_PATH } from '../paths';
import { buildSitemapFiles, type SitemapEntry } from '../sitemap-files';
import type { WebContext } from '../web-context';

const SITEMAP_PATH = '/sitemap.xml';

const schema = {
  hide: true,
  querystring: z.object({ part: z.coerce.number().int().min(0).default(0) }),
};

function listEntries({ town, places }: WebContent, baseUrl: string): SitemapEntry[] {
  const categoryIds = new Set(places.map((place) => place.categoryId));
  const paths = [
    TOWN_PATH,
    SHOPPING_PATH,
    ...LEGAL_PAGES.filter(({ field }) => town?.[field]).map(({ path }) => path),
    ...[...categoryIds].map((categoryId) => getListPath({ categoryId })),
  ];
  return [
    ...paths.map((path) => ({ loc: baseUrl + path })),
    ...places.map(({ id, updatedAt }) => ({
      loc: baseUrl + getPlacePath(id),
      lastmod: updatedAt.toISOString(),
    })),
  ];
}

export function sitemapRouter(app: App, { database, config, getContent }: WebContext): void {
  const sitemapUrl = config.publicBaseUrl + SITEMAP_PATH;
  const getFiles = cachePerRevision(database, async () =>
    buildSitemapFiles(listEntries(await getContent(), config.publicBaseUrl), sitemapUrl),
  );

  app.get(SITEMAP_PATH, { schema }, async ({ query }, reply) => {
    const file = (await getFiles()).at(query.part);
    if (!file) throw new NotFoundError(`The sitemap has no part ${query.part}.`);
    return reply.type('application/xml').header('Cache-Control', 'no-cache').send(file);
  });

  app.get(
    '/robots.txt',
    { schema: { hide: true } },
    () => `User-agent: *\nDisallow: /admin\nSitemap: ${sitemapUrl}\n`,
  );
}
