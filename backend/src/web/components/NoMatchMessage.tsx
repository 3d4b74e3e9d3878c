import { mdiMagnifyRemoveOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { getListPath, type ListSelection } from '../list-selection';
import { useMessages } from '../page-context';
import { StateMessage } from './StateMessage';

interface NoMatchMessageProps {
  selection: ListSelection;
  suggestions: string[];
}

export function NoMatchMessage({ selection, suggestions }: NoMatchMessageProps): ReactElement {
  const messages = useMessages();
  const { isBusinessOnly } = selection;
  return (
    <StateMessage iconPath={mdiMagnifyRemoveOutline}>
      <h3>{messages.noMatch}</h3>
      <p className="suggestions">
        <span>{suggestions.length > 0 ? messages.didYouMean : messages.noMatchHint}</span>
        {suggestions.map((query) => (
          <a key={query} className="chip" href={getListPath({ ...selection, query })}>
            {query}
          </a>
        ))}
      </p>
      <a className="button primary-button" href={getListPath({ isBusinessOnly })}>
        {messages.clearFilters}
      </a>
    </StateMessage>
  );
}
