import type { Category } from '../schemas/content';

export const BUILT_IN_CATEGORIES: Category[] = [
  { id: 'sights', name: 'Sights', icon: 'castle', parentId: null, sortOrder: 1 },
  {
    id: 'food',
    name: 'Food and drink',
    icon: 'silverware-fork-knife',
    parentId: null,
    sortOrder: 2,
  },
  { id: 'retail', name: 'Retail', icon: 'shopping', parentId: null, sortOrder: 3 },
  { id: 'facilities', name: 'Facilities', icon: 'information', parentId: null, sortOrder: 4 },
  { id: 'infrastructure', name: 'Infrastructure', icon: 'bus', parentId: null, sortOrder: 5 },
  { id: 'trade', name: 'Trade and business', icon: 'briefcase', parentId: null, sortOrder: 6 },
  { id: 'museum', name: 'Museum', icon: 'bank', parentId: 'sights', sortOrder: 1 },
  { id: 'castle', name: 'Castle', icon: 'castle', parentId: 'sights', sortOrder: 2 },
  {
    id: 'restaurant',
    name: 'Restaurant',
    icon: 'silverware-fork-knife',
    parentId: 'food',
    sortOrder: 1,
  },
  { id: 'cafe', name: 'Café', icon: 'coffee', parentId: 'food', sortOrder: 2 },
  { id: 'books', name: 'Books', icon: 'book-open-variant', parentId: 'retail', sortOrder: 1 },
  {
    id: 'toilets',
    name: 'Toilets',
    icon: 'human-male-female',
    parentId: 'facilities',
    sortOrder: 1,
  },
  { id: 'pharmacy', name: 'Pharmacy', icon: 'pill', parentId: 'facilities', sortOrder: 2 },
];
