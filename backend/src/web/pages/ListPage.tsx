import type { CategoryNode } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { ShoppingChips, TownChips } from '../components/FilterChips';
import { HeroTitle } from '../components/HeroTitle';
import { Layout } from '../components/Layout';
import { Metadata } from '../components/Metadata';
import { NoMatchMessage } from '../components/NoMatchMessage';
import { Pagination } from '../components/Pagination';
import { PlaceList } from '../components/PlaceList';
import { SearchForm } from '../components/SearchForm';
import { Section } from '../components/Section';
import { getListPath, type ListSelection } from '../list-selection';
import { useGuide, useMessages } from '../page-context';
import { getSearchResults, type SearchResults } from '../search-results';

interface ResultSectionProps {
  selection: ListSelection;
  results: SearchResults;
}

function ResultSection({ selection, results }: ResultSectionProps): ReactElement {
  const { placeCount, unknownHoursHidden } = useMessages();
  const { places, matchCount, unknownHoursCount, suggestions, pageNumber, pageCount } = results;
  const unknownHoursHint = unknownHoursCount > 0 && (
    <p className="secondary-text">{unknownHoursHidden(placeCount(unknownHoursCount))}</p>
  );
  return (
    <Section title={placeCount(matchCount)} trailing={unknownHoursHint}>
      {matchCount > 0 ? (
        <PlaceList places={places} />
      ) : (
        <NoMatchMessage selection={selection} suggestions={suggestions} />
      )}
      {pageCount > 1 && (
        <Pagination selection={selection} pageNumber={pageNumber} pageCount={pageCount} />
      )}
    </Section>
  );
}

interface ListPageProps {
  selection: ListSelection;
  category?: CategoryNode;
}

/** The shopping guide, or the town's places with a query or a filter. */
export function ListPage({ selection, category }: ListPageProps): ReactElement {
  const messages = useMessages();
  const { town, catalog, localDateTime } = useGuide();
  const { query, isBusinessOnly, isOpenNowOnly } = selection;
  const results = getSearchResults(catalog, selection, localDateTime);

  const title = category?.name ?? (isBusinessOnly ? messages.shoppingGuide : messages.places);
  const getDescription = isBusinessOnly ? messages.shoppingIntroduction : messages.townIntroduction;
  const isIndexable = query === '' && !isOpenNowOnly && results.matchCount > 0;
  const metadata = isIndexable && (
    <Metadata
      path={getListPath({ ...selection, pageNumber: results.pageNumber })}
      title={title}
      description={getDescription(town.name)}
      image={results.places[0].images.at(0)}
    />
  );
  return (
    <Layout title={title} metadata={metadata} navigationPath={getListPath({ isBusinessOnly })}>
      <div className="hero skyline">
        <div className="container">
          <div className="hero-text">
            <HeroTitle overline={town.name} title={title} />
          </div>
          <SearchForm {...selection} />
        </div>
      </div>
      <div className="container stack">
        <nav className="filters" aria-label={messages.filters}>
          {isBusinessOnly ? (
            <ShoppingChips selection={selection} />
          ) : (
            <TownChips selection={selection} />
          )}
        </nav>
        <ResultSection selection={selection} results={results} />
      </div>
    </Layout>
  );
}
