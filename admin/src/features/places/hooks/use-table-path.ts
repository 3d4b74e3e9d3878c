import { useLocation } from 'react-router';

export function getEditorPath(placeId: string): string {
  return `/places/edit/${encodeURIComponent(placeId)}`;
}

/** Returns the path back to the table. A row's link passes the table's query string as its state. */
export function useTablePath(): string {
  const tableSearch: unknown = useLocation().state;
  return typeof tableSearch === 'string' ? `/places${tableSearch}` : '/places';
}
