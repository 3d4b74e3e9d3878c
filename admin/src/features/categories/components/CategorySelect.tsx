import { SPACING } from '@lookabout/domain';
import { Group, Select, type ComboboxItem, type SelectProps } from '@mantine/core';
import type { ReactElement } from 'react';
import { useCategories, useCategory } from '../hooks/use-categories';
import type { IndexedCategory } from '../services/category-index';
import { CategoryBadge } from './CategoryBadge';

interface CategorySelectProps extends Omit<SelectProps, 'data' | 'onChange'> {
  onChange: (categoryId: string | null) => void;
  /** Adds a first option that stands for null. */
  emptyLabel?: string;
  isSelectable?: (category: IndexedCategory) => boolean;
}

function CategoryOption({ value, label }: ComboboxItem): ReactElement {
  const category = useCategory(value);
  const depth = category ? category.pathIds.length - 1 : 0;
  return (
    <Group gap="sm" wrap="nowrap" pl={depth * SPACING.lg} fw={depth === 0 ? 700 : undefined}>
      {category && <CategoryBadge categoryId={value} />}
      {label}
    </Group>
  );
}

export function CategorySelect({
  value,
  onChange,
  emptyLabel,
  isSelectable = () => true,
  error,
  ...selectProps
}: CategorySelectProps): ReactElement {
  const categoriesQuery = useCategories();
  const options = [...(categoriesQuery.data?.values() ?? [])]
    .filter(isSelectable)
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <Select
      {...selectProps}
      data={emptyLabel ? [{ value: '', label: emptyLabel }, ...options] : options}
      value={value ?? ''}
      error={error ?? (categoriesQuery.isLoadingError && categoriesQuery.error.message)}
      maxDropdownHeight={340}
      leftSection={value && <CategoryBadge categoryId={value} sizePx={24} />}
      renderOption={({ option }) => <CategoryOption {...option} />}
      onFocus={(event) => event.currentTarget.select()}
      onChange={(categoryId) => onChange(categoryId || null)}
    />
  );
}
