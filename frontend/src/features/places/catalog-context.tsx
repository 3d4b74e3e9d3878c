import { buildCatalog, type Catalog, type CatalogPlace } from '@lookabout/domain';
import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContent } from '@/features/content';

const CatalogContext = createContext<Catalog | null>(null);

export function CatalogProvider({ children }: PropsWithChildren): ReactElement {
  const categories = useContent((content) => content.categories);
  const places = useContent((content) => content.places);
  const { language } = useTranslation().i18n;
  const catalog = useMemo(
    () => buildCatalog({ categories, places }, language),
    [categories, places, language],
  );
  return <CatalogContext value={catalog}>{children}</CatalogContext>;
}

export function useCatalog(): Catalog {
  const catalog = use(CatalogContext);
  if (!catalog) throw new Error('useCatalog requires a CatalogProvider.');
  return catalog;
}

/** Undefined for an unknown id, and once a sync has removed the place. */
export function usePlace(placeId: string | undefined): CatalogPlace | undefined {
  const { placesById } = useCatalog();
  return placeId === undefined ? undefined : placesById.get(placeId);
}
