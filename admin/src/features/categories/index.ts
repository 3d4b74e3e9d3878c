export { CategoryBadge } from './components/CategoryBadge';
export { CategoryDialog } from './components/CategoryDialog';
export { CategoryList } from './components/CategoryList';
export { CategorySelect } from './components/CategorySelect';
export { useCategories, useCategory } from './hooks/use-categories';
