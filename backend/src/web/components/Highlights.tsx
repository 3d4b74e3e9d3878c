import type { CatalogPlace } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { useMessages } from '../page-context';
import { getPlacePath } from '../paths';
import { CategoryIcon } from './CategoryIcon';

function Highlight({ place }: { place: CatalogPlace }): ReactElement {
  const image = place.images.at(0);
  return (
    <a href={getPlacePath(place.id)}>
      {image ? (
        <img src={image.url} alt="" />
      ) : (
        <CategoryIcon category={place.category} variant="artwork" />
      )}
      <span className="photo-caption">
        <strong>{place.title}</strong> {image?.credit && <small>{image.credit}</small>}
      </span>
    </a>
  );
}

export function Highlights({ places }: { places: CatalogPlace[] }): ReactElement {
  return (
    <nav className="highlights" aria-label={useMessages().highlights}>
      {places.map((place) => (
        <Highlight key={place.id} place={place} />
      ))}
    </nav>
  );
}
