import { getCategoryPath, listBusinessCategories, type CategoryNode } from '@lookabout/domain';
import { mdiCheck, mdiClockOutline } from '@mdi/js';
import type { PropsWithChildren, ReactElement } from 'react';
import { getListPath, type ListSelection } from '../list-selection';
import { useGuide, useMessages } from '../page-context';
import { CategoryIcon } from './CategoryIcon';
import { Icon } from './Icon';

const VISIBLE_BUSINESS_CATEGORY_COUNT = 10;

interface FilterProps {
  selection: ListSelection;
}

interface FilterChipProps extends FilterProps, PropsWithChildren {
  changes: Partial<ListSelection>;
  isSelected: boolean;
}

function FilterChip({ selection, changes, isSelected, children }: FilterChipProps): ReactElement {
  const path = getListPath({ ...selection, ...changes, pageNumber: 1 });
  return (
    <a className="chip" href={path} aria-current={isSelected}>
      {children}
    </a>
  );
}

function GeneralChips({ selection }: FilterProps): ReactElement {
  const messages = useMessages();
  const { categoryId, isOpenNowOnly } = selection;
  return (
    <>
      <FilterChip selection={selection} changes={{ categoryId: '' }} isSelected={categoryId === ''}>
        {messages.all}
      </FilterChip>
      <FilterChip
        selection={selection}
        changes={{ isOpenNowOnly: !isOpenNowOnly }}
        isSelected={isOpenNowOnly}
      >
        <Icon path={isOpenNowOnly ? mdiCheck : mdiClockOutline} />
        {messages.openNow}
      </FilterChip>
    </>
  );
}

interface CategoryChipsProps extends FilterProps {
  categories: CategoryNode[];
  /** The category that remains selected after deselecting one of `categories`. */
  parentId?: string;
}

function CategoryChips({
  selection,
  categories,
  parentId = '',
}: CategoryChipsProps): ReactElement[] {
  const selectedPath = getCategoryPath(useGuide().catalog.categoryTree, selection.categoryId);
  return categories.map((category) => {
    const isSelected = selectedPath.includes(category);
    const changes = { categoryId: isSelected ? parentId : category.id };
    return (
      <FilterChip key={category.id} selection={selection} changes={changes} isSelected={isSelected}>
        <CategoryIcon category={category} />
        {category.name}
      </FilterChip>
    );
  });
}

/** The top-level categories, and a row with the children of each selected category. */
export function TownChips({ selection }: FilterProps): ReactElement {
  const { categoryTree } = useGuide().catalog;
  const selectedParents = getCategoryPath(categoryTree, selection.categoryId).filter(
    ({ children }) => children.length > 0,
  );
  return (
    <>
      <div className="chip-row">
        <GeneralChips selection={selection} />
        <CategoryChips selection={selection} categories={categoryTree.roots} />
      </div>
      {selectedParents.map(({ id, children }) => (
        <div key={id} className="chip-row">
          <CategoryChips selection={selection} categories={children} parentId={id} />
        </div>
      ))}
    </>
  );
}

/** The categories that have businesses, without their hierarchy. */
export function ShoppingChips({ selection }: FilterProps): ReactElement {
  const messages = useMessages();
  const categories = listBusinessCategories(useGuide().catalog.places);
  const visibleCategories = categories.filter(
    ({ id }, index) => index < VISIBLE_BUSINESS_CATEGORY_COUNT || id === selection.categoryId,
  );
  const collapsedCategories = categories.filter(
    (category) => !visibleCategories.includes(category),
  );
  return (
    <>
      <div className="chip-row">
        <GeneralChips selection={selection} />
        <CategoryChips selection={selection} categories={visibleCategories} />
      </div>
      {collapsedCategories.length > 0 && (
        <details>
          <summary>{messages.moreCategories}</summary>
          <div className="chip-row">
            <CategoryChips selection={selection} categories={collapsedCategories} />
          </div>
        </details>
      )}
    </>
  );
}
