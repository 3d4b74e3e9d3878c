import { createPlacePageUrl } from '@lookabout/domain';
import type { Feature } from 'geojson';
import { compressJson, sendCompressedJson } from '../../api/compressed-json';
import type { App } from '../../api/router';
import { cachePerRevision } from '../../services/revision-cache';
import type { PublishedPlace } from '../../services/web-content';
import { createPlaceFeature } from '../../spreadsheets/write-places';
import { GEOJSON_PATH } from '../paths';
import type { WebContext } from '../web-context';

const schema = { summary: 'Get all places as a GeoJSON FeatureCollection' };

function createPublicFeature(place: PublishedPlace, baseUrl: string): Feature {
  const feature = createPlaceFeature(place);
  const photos = place.images.map(({ url, thumbnailUrl, caption, credit }) => ({
    url: baseUrl + url,
    thumbnail_url: baseUrl + thumbnailUrl,
    caption,
    credit,
  }));
  return {
    ...feature,
    properties: { ...feature.properties, page_url: createPlacePageUrl(baseUrl, place.id), photos },
  };
}

export function geoJsonRouter(app: App, { database, config, getContent }: WebContext): void {
  const getCollection = cachePerRevision(database, async () => {
    const { places } = await getContent();
    const features = places.map((place) => createPublicFeature(place, config.publicBaseUrl));
    return compressJson({ type: 'FeatureCollection', features });
  });

  app.get(GEOJSON_PATH, { schema }, async (_request, reply) => {
    reply.headers({
      'Access-Control-Allow-Origin': '*',
      'Cross-Origin-Resource-Policy': 'cross-origin',
      'Cache-Control': 'no-cache',
    });
    return sendCompressedJson(reply, await getCollection(), 'application/geo+json');
  });
}
