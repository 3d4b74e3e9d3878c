import {
  computeDistanceM,
  formatDistance,
  type CatalogPlace,
  type Coordinate,
} from '@lookabout/domain';
import type { ReactElement } from 'react';
import { useMessages } from '../page-context';
import { getPlacePath } from '../paths';
import { CategoryIcon } from './CategoryIcon';
import { OpenBadge } from './OpenBadge';

/** Where lists.css lays out `.place-cards` as cards. Narrower screens get rows. */
const CARD_MEDIA_QUERY = '(min-width: 40rem)';

interface PlaceItemProps {
  place: CatalogPlace;
  isCard: boolean;
  origin?: Coordinate;
}

function PlacePicture({ place, isCard }: PlaceItemProps): ReactElement {
  const image = place.images.at(0);
  if (!image) return <CategoryIcon category={place.category} variant="artwork" />;
  return (
    <picture>
      {isCard && <source media={CARD_MEDIA_QUERY} srcSet={image.url} />}
      <img src={image.thumbnailUrl} alt="" loading="lazy" />
    </picture>
  );
}

function PlaceItem({ place, isCard, origin }: PlaceItemProps): ReactElement {
  const { locale } = useMessages();
  return (
    <li className="card place-item">
      <div className="place-picture">
        <PlacePicture place={place} isCard={isCard} />
      </div>
      <div className="place-text">
        <h3>
          <a href={getPlacePath(place.id)}>{place.title}</a>
        </h3>
        <p className="secondary-text">
          {[place.category.name, !origin && place.street].filter(Boolean).join(' · ')}
        </p>
        {isCard && place.description && <p className="place-excerpt">{place.description}</p>}
        <OpenBadge schedule={place} />
      </div>
      {origin && (
        <p className="place-distance">{formatDistance(computeDistanceM(origin, place), locale)}</p>
      )}
    </li>
  );
}

interface PlaceListProps {
  places: CatalogPlace[];
  /** Shows the distance from this coordinate instead of the street. */
  origin?: Coordinate;
}

/** Shows cards if at least half of `places` have a photo. A list with distances always has rows. */
export function PlaceList({ places, origin }: PlaceListProps): ReactElement {
  const photoCount = places.filter((place) => place.images.length > 0).length;
  const hasCards = !origin && photoCount >= places.length / 2;
  return (
    <ul className={hasCards ? 'place-list place-cards' : 'place-list'}>
      {places.map((place) => (
        <PlaceItem key={place.id} place={place} isCard={hasCards} origin={origin} />
      ))}
    </ul>
  );
}
