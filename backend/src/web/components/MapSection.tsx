import { containsCoordinate, MAX_TILE_ZOOM, type CatalogPlace } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { getTileUrl, listMapTiles, TILE_SIZE_CSS_PX } from '../map-tiles';
import { useGuide, useMessages } from '../page-context';
import { CategoryIcon } from './CategoryIcon';
import { MapCredit } from './MapCredit';
import { Section } from './Section';

/** Renders nothing where the town's tiles do not cover `place`. */
export function MapSection({ place }: { place: CatalogPlace }): ReactElement | null {
  const messages = useMessages();
  const { town, tileUrlTemplates } = useGuide();
  if (!tileUrlTemplates || !town.bounds || !containsCoordinate(town.bounds, place)) return null;

  const largerMapUrl = `https://www.openstreetmap.org/?mlat=${place.lat}&mlon=${place.lon}&zoom=${MAX_TILE_ZOOM}`;
  return (
    <Section
      className="map-section"
      title={messages.map}
      trailing={<a href={largerMapUrl}>{messages.largerMap}</a>}
    >
      <div className="card map">
        <div className="map-origin" role="img" aria-label={messages.mapDescription(place.title)}>
          {listMapTiles(place, town.bounds).map((tile) => (
            <picture key={`${tile.x}/${tile.y}`} style={tile.offset}>
              <source
                media="screen and (prefers-color-scheme: dark)"
                srcSet={getTileUrl(tileUrlTemplates.dark, tile)}
              />
              <img
                src={getTileUrl(tileUrlTemplates.light, tile)}
                alt=""
                width={TILE_SIZE_CSS_PX}
                height={TILE_SIZE_CSS_PX}
                loading="lazy"
              />
            </picture>
          ))}
          <CategoryIcon category={place.category} variant="pin" />
        </div>
        <MapCredit />
      </div>
    </Section>
  );
}
