import { useTranslation } from 'react-i18next';
import { useContent } from '@/features/content';

export function useSearchPlaceholder(): string {
  const { t } = useTranslation();
  const townName = useContent((content) => content.town?.name);
  return townName ? t('places.searchTown', { townName }) : t('places.search');
}
