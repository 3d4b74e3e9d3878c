import { listBusinessCategories } from '@lookabout/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { useCatalog } from '../../catalog-context';
import type { FilterSelection } from '../../types';
import { CategoryChip } from '../CategoryChip';
import { OpenNowChip } from '../OpenNowChip';
import { PlaceList } from './PlaceList';

const ALL_BUSINESSES: FilterSelection = {
  categoryIds: [],
  isOpenNowOnly: false,
  isBusinessOnly: true,
};

/** The list of businesses, with a filter that is independent of the tabs'. */
export function ShoppingGuide(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { places } = useCatalog();
  const categories = useMemo(() => listBusinessCategories(places), [places]);
  const [filter, setFilter] = useState(ALL_BUSINESSES);
  const { categoryIds, isOpenNowOnly } = filter;

  const clearFilter = (): void => setFilter(ALL_BUSINESSES);
  const toggleCategoryId = (id: string): void =>
    setFilter({
      ...filter,
      categoryIds: categoryIds.includes(id)
        ? categoryIds.filter((otherId) => otherId !== id)
        : [...categoryIds, id],
    });

  const filterChips = (
    <ChipRow>
      <Chip
        label={t('places.all')}
        isSelected={categoryIds.length === 0 && !isOpenNowOnly}
        onPress={clearFilter}
      />
      <OpenNowChip
        isSelected={isOpenNowOnly}
        onPress={() => setFilter({ ...filter, isOpenNowOnly: !isOpenNowOnly })}
      />
      {categories.map((category) => (
        <CategoryChip
          key={category.id}
          category={category}
          isSelected={categoryIds.includes(category.id)}
          onPress={() => toggleCategoryId(category.id)}
        />
      ))}
    </ChipRow>
  );
  return (
    <PlaceList
      filter={filter}
      filterChips={filterChips}
      onClearFilter={clearFilter}
      bottomInset={insets.bottom}
    />
  );
}
