import { expect, it } from 'vitest';
import { buildSitemapFiles } from './sitemap-files';

const SITEMAP_URL = 'https://guide.example/sitemap.xml';

function buildFiles(entryCount: number) {
  return buildSitemapFiles(Array(entryCount).fill({ loc: 'https://guide.example/' }), SITEMAP_URL);
}

function countUrls(file: string) {
  return file.match(/<url>/g)?.length;
}

it('keeps 50,000 URLs in one file', () => {
  expect(buildFiles(50_000).map(countUrls)).toEqual([50_000]);
});

it('splits 50,001 URLs into two files behind an index', () => {
  const [index, ...parts] = buildFiles(50_001);

  expect(index).toContain(`<sitemap><loc>${SITEMAP_URL}?part=2</loc></sitemap></sitemapindex>`);
  expect(parts.map(countUrls)).toEqual([50_000, 1]);
});
