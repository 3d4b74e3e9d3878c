import { getCategoryName, splitSearchWords, type Category } from '@lookabout/domain';

const LANGUAGES = ['en', 'de', 'fr'];
const NAME_SEPARATOR = /[/>,;|&]| (?:and|or|und|oder|et|ou) /;
const PLURAL_ENDING = /(?<=\p{L}{3})(ies|es|en|s|e|y)$/u;

/** Words that operators use for a built-in category besides its names. */
const SYNONYMS_BY_CATEGORY_ID = new Map([
  ['sights', ['sightseeing', 'attraction']],
  ['food', ['gastronomie', 'gastronomy', 'dining']],
  ['retail', ['shopping', 'einzelhandel']],
  ['museum', ['museen', 'museo', 'musei', 'museu']],
  ['hotel', ['accommodation', 'unterkunft', 'hébergement']],
  ['theatre', ['performing arts']],
  ['toilets', ['wc']],
]);

export type CategoryLookup = (text: string) => string | undefined;

function createLookupKey(text: string): string {
  return splitSearchWords(text)
    .map((word) => word.replace(PLURAL_ENDING, ''))
    .join('');
}

function listNames(category: Category): string[] {
  return LANGUAGES.map((language) => getCategoryName(category, language));
}

function listAliases(category: Category): string[] {
  const nameParts = listNames(category).flatMap((name) => name.split(NAME_SEPARATOR));
  return [...nameParts, ...(SYNONYMS_BY_CATEGORY_ID.get(category.id) ?? [])];
}

/**
 * Finds a category's id by its id or its name, singular or plural. In a path such as
 * "Food > Cafés", the last known part counts. Earlier `categories` take precedence.
 */
export function createCategoryLookup(categories: Category[]): CategoryLookup {
  const ids = new Set(categories.map((category) => category.id));
  const idsByKey = new Map<string, string>();
  const addNames = (id: string, names: string[]): void => {
    for (const key of names.map(createLookupKey)) {
      if (key && !idsByKey.has(key)) idsByKey.set(key, id);
    }
  };
  for (const category of categories) addNames(category.id, [category.id, ...listNames(category)]);
  for (const category of categories) addNames(category.id, listAliases(category));

  return (text) => {
    if (ids.has(text)) return text;
    return [text, ...text.split(NAME_SEPARATOR).reverse()]
      .map((name) => idsByKey.get(createLookupKey(name)))
      .find(Boolean);
  };
}
