import type { Catalog, CatalogPlace, Coordinate } from '@lookabout/domain';
import { mdiClockOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { CategoryIcon } from '../components/CategoryIcon';
import { HeroTitle } from '../components/HeroTitle';
import { Highlights } from '../components/Highlights';
import { Icon } from '../components/Icon';
import { Layout } from '../components/Layout';
import { Metadata } from '../components/Metadata';
import { PlaceList } from '../components/PlaceList';
import { SearchForm } from '../components/SearchForm';
import { Section } from '../components/Section';
import { getListPath } from '../list-selection';
import { useGuide, useMessages } from '../page-context';
import { TOWN_PATH } from '../paths';
import { buildCategorySections, type CategorySection } from '../place-ranking';
import { describeTown } from '../structured-data';
import { StatusPage } from './StatusPage';

const HIGHLIGHT_COUNT = 3;
const PREVIEW_PLACE_COUNT = 6;
const SHORTCUT_CATEGORY_IDS = ['cafe', 'toilets', 'parking'];

const sectionsByCatalog = new WeakMap<Catalog, CategorySection[]>();

/** Ranks all places once per catalog; a new `center` comes with a new catalog. */
function getSections(catalog: Catalog, center: Coordinate | null): CategorySection[] {
  const sections = sectionsByCatalog.get(catalog) ?? buildCategorySections(catalog, center);
  sectionsByCatalog.set(catalog, sections);
  return sections;
}

function Shortcuts(): ReactElement {
  const messages = useMessages();
  const { nodesById } = useGuide().catalog.categoryTree;
  const categories = SHORTCUT_CATEGORY_IDS.flatMap((id) => nodesById.get(id) ?? []);
  return (
    <div className="chip-row">
      <a className="chip" href={getListPath({ isOpenNowOnly: true })}>
        <Icon path={mdiClockOutline} />
        {messages.openNow}
      </a>
      {categories.map((category) => (
        <a key={category.id} className="chip" href={getListPath({ categoryId: category.id })}>
          <CategoryIcon category={category} />
          {category.name}
        </a>
      ))}
    </div>
  );
}

function CategoryTiles({ sections }: { sections: CategorySection[] }): ReactElement {
  const messages = useMessages();
  return (
    <nav className="category-tiles" aria-label={messages.categories}>
      {sections.map(({ category, places }) => (
        <a key={category.id} className="card" href={getListPath({ categoryId: category.id })}>
          <CategoryIcon category={category} />
          <strong>{category.name}</strong>{' '}
          <span className="secondary-text">{messages.placeCount(places.length)}</span>
        </a>
      ))}
    </nav>
  );
}

interface CategoryPreviewProps extends CategorySection {
  /** These places are repeated only where too few others remain. */
  highlights: CatalogPlace[];
}

function CategoryPreview({ category, places, highlights }: CategoryPreviewProps): ReactElement {
  const messages = useMessages();
  const previewPlaces = places
    .slice(0, HIGHLIGHT_COUNT + PREVIEW_PLACE_COUNT)
    .sort((a, b) => Number(highlights.includes(a)) - Number(highlights.includes(b)))
    .slice(0, PREVIEW_PLACE_COUNT);
  const showAllLink = places.length > PREVIEW_PLACE_COUNT && (
    <a href={getListPath({ categoryId: category.id })}>{messages.showAll(places.length)}</a>
  );
  return (
    <Section title={category.name} trailing={showAllLink}>
      <PlaceList places={previewPlaces} />
    </Section>
  );
}

export function TownPage(): ReactElement {
  const messages = useMessages();
  const { town, catalog, publicBaseUrl } = useGuide();
  const sections = getSections(catalog, town.center);
  if (sections.length === 0) return <StatusPage status="noContent" />;

  const highlights = sections[0].places.slice(0, HIGHLIGHT_COUNT);
  const introduction = messages.townIntroduction(town.name);
  const metadata = (
    <Metadata
      path={TOWN_PATH}
      title={town.name}
      description={introduction}
      image={highlights[0].images.at(0)}
      structuredData={describeTown(town, highlights, publicBaseUrl)}
    />
  );
  return (
    <Layout title={messages.townGuide} metadata={metadata} navigationPath={TOWN_PATH}>
      <div className="hero town-hero skyline">
        <div className="container">
          <div className="hero-text">
            <HeroTitle overline={messages.townGuide} title={town.name} />
            <p>{introduction}</p>
            <SearchForm />
            <Shortcuts />
          </div>
          <Highlights places={highlights} />
        </div>
      </div>
      <div className="container stack">
        <CategoryTiles sections={sections} />
        {sections.map((section) => (
          <CategoryPreview key={section.category.id} {...section} highlights={highlights} />
        ))}
      </div>
    </Layout>
  );
}
