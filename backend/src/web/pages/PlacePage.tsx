import { formatAddress, getCategoryPath, type CatalogPlace } from '@lookabout/domain';
import { mdiCellphoneMarker } from '@mdi/js';
import type { ReactElement } from 'react';
import { CategoryIcon } from '../components/CategoryIcon';
import { ContactList } from '../components/ContactList';
import { Gallery } from '../components/Gallery';
import { HoursSection } from '../components/HoursSection';
import { Icon } from '../components/Icon';
import { Layout } from '../components/Layout';
import { MapSection } from '../components/MapSection';
import { Metadata } from '../components/Metadata';
import { OpenBadge } from '../components/OpenBadge';
import { PlaceList } from '../components/PlaceList';
import { Section } from '../components/Section';
import { getListPath } from '../list-selection';
import { useGuide, useMessages } from '../page-context';
import { getPlacePath, TOWN_PATH } from '../paths';
import { listNearbyPlaces } from '../place-ranking';
import { describePlace } from '../structured-data';

function Breadcrumb({ categoryId }: { categoryId: string }): ReactElement {
  const messages = useMessages();
  const { town, catalog } = useGuide();
  return (
    <nav className="breadcrumb" aria-label={messages.breadcrumb}>
      <a href={TOWN_PATH}>{town.name}</a>
      {getCategoryPath(catalog.categoryTree, categoryId).map(({ id, name }) => (
        <a key={id} href={getListPath({ categoryId: id })}>
          {name}
        </a>
      ))}
    </nav>
  );
}

function PlaceSummary({ place }: { place: CatalogPlace }): ReactElement {
  const messages = useMessages();
  const { id, title, category, description, descriptionCredit } = place;
  return (
    <div className="place-summary">
      <header>
        <p className="place-category">
          <CategoryIcon category={category} />
          {category.name}
        </p>
        <h1>{title}</h1>
        <OpenBadge schedule={place} />
      </header>
      {description && (
        <p className="prose">
          {description} {descriptionCredit && <small>{descriptionCredit}</small>}
        </p>
      )}
      <ContactList {...place} address={formatAddress(place)} />
      <p className="app-link">
        <a className="button primary-button" href={`lookabout://places/${encodeURIComponent(id)}`}>
          <Icon path={mdiCellphoneMarker} />
          {messages.openInApp}
        </a>
        <small>{messages.appHint}</small>
      </p>
    </div>
  );
}

export function PlacePage({ place }: { place: CatalogPlace }): ReactElement {
  const messages = useMessages();
  const { town, catalog, publicBaseUrl } = useGuide();
  const nearbyPlaces = listNearbyPlaces(catalog, place);
  const defaultDescription = `${place.category.name} · ${formatAddress(place) || town.name}`;
  const metadata = (
    <Metadata
      path={getPlacePath(place.id)}
      title={place.title}
      description={place.description || defaultDescription}
      image={place.images.at(0)}
      structuredData={describePlace(place, town, publicBaseUrl)}
    />
  );
  return (
    <Layout title={place.title} metadata={metadata}>
      <div className="container">
        <Breadcrumb categoryId={place.categoryId} />
        <div className="stack">
          <div className="place-overview">
            <Gallery place={place} />
            <PlaceSummary place={place} />
          </div>
          <div className="place-visit">
            <HoursSection place={place} />
            <MapSection place={place} />
          </div>
          {nearbyPlaces.length > 0 && (
            <Section title={messages.nearby}>
              <PlaceList places={nearbyPlaces} origin={place} />
            </Section>
          )}
        </div>
      </div>
    </Layout>
  );
}
