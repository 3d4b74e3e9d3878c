import { BUILT_IN_CATEGORIES, splitSearchWords, type CategoryIcon } from '@lookabout/domain';
import { getIconPath, ICONS } from '../core/icons';

const MAX_RESULT_COUNT = 120;

/** Returns the icons whose name contains every word of `query`; without one, those of the built-in categories. */
export function searchIcons(query: string): CategoryIcon[] {
  const words = splitSearchWords(query);
  if (words.length === 0) {
    const names = new Set(BUILT_IN_CATEGORIES.map(({ icon }) => icon));
    return [...names].map((name) => ({ name, path: getIconPath(name) }));
  }
  return ICONS.filter(({ name }) => words.every((word) => name.includes(word)))
    .sort((a, b) => a.name.length - b.name.length)
    .slice(0, MAX_RESULT_COUNT);
}
