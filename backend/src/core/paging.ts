import type { ResultPage } from '@lookabout/domain';

/** Limits `requestedPage` to the last page. `offset` is the index of the page's first item. */
export function locatePage(
  requestedPage: number,
  pageSize: number,
  totalCount: number,
): Omit<ResultPage<never>, 'items'> & { offset: number } {
  const pageCount = Math.max(1, Math.ceil(totalCount / pageSize));
  const page = Math.min(requestedPage, pageCount);
  return { page, pageCount, totalCount, offset: (page - 1) * pageSize };
}
