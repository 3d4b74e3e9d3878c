import { distance as computeEditDistance } from 'fastest-levenshtein';
import { splitSearchWords } from './normalize-search-text';
import { searchPlaces, type SearchEntry, type SearchScope } from './place-search';

const MAX_SUGGESTION_COUNT = 3;
const MIN_WORD_LENGTH = 3;
const MAX_SHORT_WORD_LENGTH = 4;

/** Maps each normalized word to its first spelling and its number of occurrences. */
export type Vocabulary = Map<string, { spelling: string; count: number }>;

export function buildVocabulary(texts: string[]): Vocabulary {
  const spellingCounts = new Map<string, number>();
  for (const spelling of texts.join(' ').match(/[\p{L}\p{M}'’]{3,}/gu) ?? []) {
    spellingCounts.set(spelling, (spellingCounts.get(spelling) ?? 0) + 1);
  }

  const vocabulary: Vocabulary = new Map();
  for (const [spelling, count] of spellingCounts) {
    const word = splitSearchWords(spelling).join('');
    const entry = vocabulary.get(word);
    if (entry) entry.count += count;
    else vocabulary.set(word, { spelling, count });
  }
  return vocabulary;
}

/** Nearest first; among equally near words, the most frequent first. */
function findCloseSpellings(vocabulary: Vocabulary, word: string): string[] {
  if (word.length < MIN_WORD_LENGTH) return [];
  const maxDistance = word.length <= MAX_SHORT_WORD_LENGTH ? 1 : 2;
  return [...vocabulary]
    .filter(([candidate]) => Math.abs(candidate.length - word.length) <= maxDistance)
    .map(([candidate, entry]) => ({ entry, distance: computeEditDistance(word, candidate) }))
    .filter(({ distance }) => distance <= maxDistance)
    .sort((a, b) => a.distance - b.distance || b.entry.count - a.entry.count)
    .map(({ entry }) => entry.spelling);
}

/** Returns respellings of `query` that each match at least one entry of `index`. */
export function suggestQueries<Item>(
  index: SearchEntry<Item>[],
  vocabulary: Vocabulary,
  query: string,
  scope: SearchScope,
): string[] {
  const hasMatch = (text: string): boolean => searchPlaces(index, text, scope).length > 0;
  if (index.length === 0 || hasMatch(query)) return [];

  let suggestions = [''];
  for (const word of splitSearchWords(query)) {
    const spellings = hasMatch(word)
      ? [vocabulary.get(word)?.spelling ?? word]
      : findCloseSpellings(vocabulary, word);
    suggestions = suggestions
      .flatMap((prefix) => spellings.map((spelling) => `${prefix} ${spelling}`.trim()))
      .filter(hasMatch)
      .slice(0, MAX_SUGGESTION_COUNT);
    if (suggestions.length === 0) break;
  }
  return suggestions;
}
