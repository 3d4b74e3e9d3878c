import xmlbuilder from 'xmlbuilder';

const SITEMAP_NAMESPACE = 'http://www.sitemaps.org/schemas/sitemap/0.9';
/** The sitemap protocol's limit for one file. */
const MAX_ENTRY_COUNT = 50_000;

/** The properties are the protocol's element names. */
export interface SitemapEntry {
  loc: string;
  lastmod?: string;
}

function formatXml(rootName: string, children: Record<string, SitemapEntry[]>): string {
  const root = { '@xmlns': SITEMAP_NAMESPACE, ...children };
  return xmlbuilder.create({ [rootName]: root }, { encoding: 'UTF-8' }).end();
}

/**
 * The first file belongs at `sitemapUrl`. If `entries` exceed one file, it is an index of the
 * others, of which file N belongs at `sitemapUrl?part=N`.
 */
export function buildSitemapFiles(entries: SitemapEntry[], sitemapUrl: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < entries.length; start += MAX_ENTRY_COUNT) {
    parts.push(formatXml('urlset', { url: entries.slice(start, start + MAX_ENTRY_COUNT) }));
  }
  if (parts.length === 1) return parts;

  const partEntries = parts.map((_, index) => ({ loc: `${sitemapUrl}?part=${index + 1}` }));
  return [formatXml('sitemapindex', { sitemap: partEntries }), ...parts];
}
