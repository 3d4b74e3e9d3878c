import { describe, expect, it } from 'vitest';
import { buildPlace } from '../../test/builders';
import { normalizeSearchText } from './normalize-search-text';
import { buildSearchIndex, searchPlaces } from './place-search';
import { buildVocabulary, suggestQueries } from './spelling-suggestions';

function buildIndex(...places) {
  return buildSearchIndex(places.map(buildPlace), () => 'Sights Gallery');
}

function isFound(place, query, scope = 'fullText') {
  return searchPlaces(buildIndex(place), query, scope).length === 1;
}

describe('normalizeSearchText', () => {
  it('reduces a text to lower-case words', () => {
    expect(normalizeSearchText('  Café-Bar „Größe“, Nr. 5 ')).toBe('cafe bar grosse nr 5');
  });
});

describe('searchPlaces', () => {
  it.each([
    ['strasse', 'Straße'],
    ['lodz', 'Łódź'],
    ['sondre', 'Søndre'],
    ['oeuf', 'Œuf'],
    ['joes', 'Joe’s'],
    ["joe's", 'Joes'],
    ['joe’s', "Joe's"],
    ['BRUCKENTOR', 'Brückentor'],
    ['hm', 'H&M'],
    ['karl theodor', 'Karl-Theodor-Brücke'],
    ['公園', '栗林公園'],
    ['μουσειο', 'Μουσείο'],
  ])('matches "%s" with "%s"', (query, title) => {
    expect(isFound({ title }, query)).toBe(true);
  });

  it('matches words in any order across name and address', () => {
    expect(isFound({ title: 'Old Mill', street: 'River Lane 2' }, 'lane mill')).toBe(true);
  });

  it('requires every word', () => {
    expect(isFound({ title: 'Old Mill' }, 'new mill')).toBe(false);
  });

  it.each(['gallery', 'flour'])(
    'matches the category name or keyword "%s" in the full text',
    (query) => {
      expect(isFound({ title: 'Old Mill', keywords: ['flour'] }, query, 'fullText')).toBe(true);
    },
  );

  it.each(['gallery', 'flour'])(
    'ignores the category name or keyword "%s" in the primary text',
    (query) => {
      expect(isFound({ title: 'Old Mill', keywords: ['flour'] }, query, 'primaryText')).toBe(false);
    },
  );

  it('returns all places in accent-insensitive title order for an empty query', () => {
    const index = buildIndex({ title: 'Zoo' }, { title: 'Église' }, { title: 'abbey' });

    expect(searchPlaces(index, '', 'fullText').map((place) => place.title)).toEqual([
      'abbey',
      'Église',
      'Zoo',
    ]);
  });
});

describe('suggestQueries', () => {
  function getSuggestions(query) {
    const titles = ['Town Museum', 'Castle Garden'];
    const index = buildIndex(...titles.map((title) => ({ title })));
    return suggestQueries(index, buildVocabulary(titles), query, 'fullText');
  }

  it('offers a close spelling', () => {
    expect(getSuggestions('musem')).toEqual(['Museum']);
  });

  it('keeps the words that match', () => {
    expect(getSuggestions('town musem')).toEqual(['Town Museum']);
  });

  it('offers no combination that has no match', () => {
    expect(getSuggestions('castle musem')).toEqual([]);
  });

  it('offers nothing for a distant word', () => {
    expect(getSuggestions('harbour')).toEqual([]);
  });
});
