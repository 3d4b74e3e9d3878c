import { placeTableQuerySchema, type PlaceTableQuery } from '@lookabout/domain';
import { useSearchParams } from 'react-router';

/** An empty or null value removes the parameter. */
type QueryChanges = Partial<Record<keyof PlaceTableQuery, string | null>>;

/** The table's filters are in the URL. A change returns to the first page, unless it sets `page`. */
export function useTableQuery(): [PlaceTableQuery, (changes: QueryChanges) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  const parameters = Object.fromEntries(searchParams);

  const updateQuery = (changes: QueryChanges): void => {
    const entries = Object.entries({ ...parameters, page: null, ...changes });
    setSearchParams(
      entries.filter((entry): entry is [string, string] => Boolean(entry[1])),
      { replace: true },
    );
  };
  return [placeTableQuerySchema.parse(parameters), updateQuery];
}
