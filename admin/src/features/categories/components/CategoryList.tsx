import { groupBy } from '@lookabout/domain';
import { Text, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState, type ReactElement } from 'react';
import { QueryState } from '@/components/QueryState';
import { Section } from '@/components/Section';
import { formatCount } from '@/services/format';
import { useCategories, useCategory } from '../hooks/use-categories';
import type { IndexedCategory } from '../services/category-index';
import { CategoryBadge } from './CategoryBadge';
import { CategoryDialog } from './CategoryDialog';
import classes from './CategoryList.module.css';

function CategoryButton({
  category,
  onClick,
}: {
  category: IndexedCategory;
  onClick: () => void;
}): ReactElement {
  const parent = useCategory(category.parentId);
  return (
    <UnstyledButton className={classes.category} data-top-level={!parent} onClick={onClick}>
      <CategoryBadge categoryId={category.id} sizePx={40} />
      <div>
        <Text fw={600} lh={1.25}>
          {category.name}
        </Text>
        <Text size="xs" c="dimmed">
          {parent ? formatCount(category.totalPlaceCount, 'place') : 'Main category'}
          {parent?.parentId && ` · in ${parent.name}`}
        </Text>
      </div>
    </UnstyledButton>
  );
}

/** Returns each top-level category, followed by its active descendants. */
function groupByRoot(categories: Iterable<IndexedCategory>): IndexedCategory[][] {
  const activeCategories = [...categories].filter(({ isActive }) => isActive);
  return [...groupBy(activeCategories, ({ pathIds }) => pathIds[0]).values()];
}

export function CategoryList(): ReactElement {
  const categoriesQuery = useCategories();
  const [editedCategory, setEditedCategory] = useState<IndexedCategory | null>(null);
  const [isEditing, editDialog] = useDisclosure();
  const editCategory = (category: IndexedCategory): void => {
    setEditedCategory(category);
    editDialog.open();
  };

  return (
    <>
      <QueryState query={categoriesQuery}>
        {(categoriesById) =>
          groupByRoot(categoriesById.values()).map((group) => (
            <Section
              key={group[0].id}
              title={group[0].name}
              detail={formatCount(group[0].totalPlaceCount, 'place')}
              hasPadding={false}
            >
              <div className={classes.grid}>
                {group.map((category) => (
                  <CategoryButton
                    key={category.id}
                    category={category}
                    onClick={() => editCategory(category)}
                  />
                ))}
              </div>
            </Section>
          ))
        }
      </QueryState>
      <CategoryDialog category={editedCategory} isOpen={isEditing} onClose={editDialog.close} />
    </>
  );
}
