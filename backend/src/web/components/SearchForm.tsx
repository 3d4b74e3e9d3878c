import { MAX_QUERY_LENGTH } from '@lookabout/domain';
import { mdiMagnify } from '@mdi/js';
import type { ReactElement } from 'react';
import { getListPath, type ListSelection } from '../list-selection';
import { useGuide, useMessages } from '../page-context';
import { Icon } from './Icon';

/** Searches within the filters that it receives. */
export function SearchForm({
  query,
  categoryId,
  isOpenNowOnly,
  isBusinessOnly,
}: Partial<ListSelection>): ReactElement {
  const messages = useMessages();
  const label = messages.searchTown(useGuide().town.name);
  return (
    <form className="search-form" role="search" action={getListPath({ isBusinessOnly })}>
      <input
        type="search"
        name="q"
        defaultValue={query}
        maxLength={MAX_QUERY_LENGTH}
        placeholder={label}
        aria-label={label}
      />
      {categoryId && <input type="hidden" name="category" value={categoryId} />}
      {isOpenNowOnly && <input type="hidden" name="open" value="now" />}
      <button aria-label={messages.search}>
        <Icon path={mdiMagnify} />
      </button>
    </form>
  );
}
