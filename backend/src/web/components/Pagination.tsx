import type { ReactElement } from 'react';
import { getListPath, type ListSelection } from '../list-selection';
import { useMessages } from '../page-context';

interface PaginationProps {
  selection: ListSelection;
  pageNumber: number;
  pageCount: number;
}

export function Pagination({ selection, pageNumber, pageCount }: PaginationProps): ReactElement {
  const messages = useMessages();
  const previousPath = getListPath({ ...selection, pageNumber: pageNumber - 1 });
  const nextPath = getListPath({ ...selection, pageNumber: pageNumber + 1 });
  return (
    <nav className="pagination" aria-label={messages.pages}>
      {pageNumber > 1 && (
        <a className="button" rel="prev" href={previousPath}>
          {messages.previousPage}
        </a>
      )}
      <p className="secondary-text">{messages.pagePosition(pageNumber, pageCount)}</p>
      {pageNumber < pageCount && (
        <a className="button primary-button" rel="next" href={nextPath}>
          {messages.nextPage}
        </a>
      )}
    </nav>
  );
}
