import type { CatalogPlace, PlaceImage } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { useMessages } from '../page-context';
import { CategoryIcon } from './CategoryIcon';

function getSlideId(index: number): string {
  return `photo-${index + 1}`;
}

function Slide({ place, index }: { place: CatalogPlace; index: number }): ReactElement {
  const { url, width, height, caption, credit } = place.images[index];
  const position = useMessages().photoPosition(index + 1, place.images.length);
  return (
    <figure id={getSlideId(index)}>
      <img
        className={height > width ? 'portrait' : undefined}
        src={url}
        alt={`${place.title}: ${position}`}
        loading={index === 0 ? 'eager' : 'lazy'}
      />
      {(caption || credit) && (
        <figcaption className="photo-caption">
          {caption && <strong>{caption}</strong>} {credit && <small>{credit}</small>}
        </figcaption>
      )}
    </figure>
  );
}

function Thumbnails({ images }: { images: PlaceImage[] }): ReactElement {
  const messages = useMessages();
  return (
    <div className="thumbnails">
      {images.map(({ id, thumbnailUrl }, index) => (
        <a key={id} className="card" href={`#${getSlideId(index)}`}>
          <img
            src={thumbnailUrl}
            alt={messages.photoPosition(index + 1, images.length)}
            loading="lazy"
          />
        </a>
      ))}
    </div>
  );
}

export function Gallery({ place }: { place: CatalogPlace }): ReactElement {
  const messages = useMessages();
  const { images, category } = place;
  if (images.length === 0) {
    return (
      <div className="card gallery-artwork skyline">
        <CategoryIcon category={category} variant="artwork" />
      </div>
    );
  }

  return (
    <div className="gallery">
      <div className="card slides" role="group" aria-label={messages.photos} tabIndex={0}>
        {images.map(({ id }, index) => (
          <Slide key={id} place={place} index={index} />
        ))}
      </div>
      {images.length > 1 && <Thumbnails images={images} />}
    </div>
  );
}
