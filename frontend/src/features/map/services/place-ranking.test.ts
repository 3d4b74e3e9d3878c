import { buildSearchIndex } from '@lookabout/domain';
import { TOWN_CENTER } from '@lookabout/domain/test';
import { buildMapPlace, getTitles } from '../../../../test/map-builders';
import { isProminent, rankMatches, rankPlaces } from './place-ranking';

const CAFE = buildMapPlace('Castle Café', { distanceM: 50 });
const MUSEUM = buildMapPlace('Town Museum', { categoryId: 'museum', distanceM: 10 });
const CASTLE = buildMapPlace('Old Castle', { categoryId: 'castle', photoCount: 3, distanceM: 900 });
const PLACES = [CAFE, MUSEUM, CASTLE];

describe('isProminent', () => {
  it.each([
    ['fountain', 1, true],
    ['fountain', 0, false],
    ['museum', 0, true],
    ['cafe', 3, false],
  ])('rates a %s with %d photos as %s', (categoryId, photoCount, expected) => {
    expect(isProminent(buildMapPlace('Place', { categoryId, photoCount }))).toBe(expected);
  });
});

describe('rankPlaces', () => {
  it('orders places by prominence', () => {
    expect(getTitles(rankPlaces(PLACES))).toEqual(['Old Castle', 'Town Museum', 'Castle Café']);
  });

  it('puts the selected place first', () => {
    expect(getTitles(rankPlaces([CASTLE, CAFE], CAFE))).toEqual(['Castle Café', 'Old Castle']);
  });

  it('adds a selected place that the filter excludes', () => {
    expect(rankPlaces([], CAFE)).toEqual([CAFE]);
  });
});

describe('rankMatches', () => {
  const searchIndex = buildSearchIndex(PLACES, () => '');

  it('puts a prominent name match before a nearer one, and both before the rest', () => {
    const matches = rankMatches(PLACES, searchIndex, 'CASTLE', TOWN_CENTER);

    expect(getTitles(matches)).toEqual(['Old Castle', 'Castle Café', 'Town Museum']);
  });

  it('orders equal matches by distance', () => {
    const matches = rankMatches(PLACES, searchIndex, 'high street', TOWN_CENTER);

    expect(getTitles(matches)).toEqual(['Town Museum', 'Castle Café', 'Old Castle']);
  });
});
