import { buildMapPlace } from '../../../../test/map-builders';
import { selectCaptionedClusters, splitCaptionLines } from './captions';
import { clusterPoints, projectPlaces } from './clustering';

const CAFE = buildMapPlace('Riverside Café');

function listCaptions(places, level = 17, selectedPlace?) {
  const clusters = clusterPoints(projectPlaces(places), level);
  const captionedClusters = selectCaptionedClusters(clusters, level, selectedPlace);
  return [...captionedClusters].map((cluster) => cluster.places[0].title);
}

describe('splitCaptionLines', () => {
  it.each([
    ['Town Museum', ['Town Museum']],
    ['Heiliggeistkirche', ['Heiliggeistkirche']],
    ['The Fox and Hounds', ['The Fox', 'and Hounds']],
    [
      'The Worshipful Company of Glovers and Leather Workers',
      ['The Worshipful', 'Company of Glovers and Leather Workers'],
    ],
  ])('splits "%s" into %j', (title, expectedLines) => {
    expect(splitCaptionLines(title)).toEqual(expectedLines);
  });
});

describe('selectCaptionedClusters', () => {
  it.each([
    [16, ['Castle']],
    [17, ['Castle', 'Riverside Café']],
  ])('at level %d names %j', (level, expectedTitles) => {
    const castle = buildMapPlace('Castle', { categoryId: 'castle', distanceM: 300 });

    expect(listCaptions([castle, CAFE], level)).toEqual(expectedTitles);
  });

  it('omits a caption that would cover a marker', () => {
    const southernPlace = buildMapPlace('Inn', { distanceM: 43, bearingDeg: 180 });

    expect(listCaptions([CAFE, southernPlace])).toEqual(['Inn']);
  });

  it('keeps the earlier of two captions that would overlap', () => {
    const easternPlace = buildMapPlace('Market Bakery', { distanceM: 60 });

    expect(listCaptions([easternPlace, CAFE])).toEqual(['Market Bakery']);
  });

  it('omits the selected place', () => {
    expect(listCaptions([CAFE], 17, CAFE)).toEqual([]);
  });

  it('omits an unnamed place', () => {
    expect(listCaptions([{ ...CAFE, name: '' }])).toEqual([]);
  });

  it('omits a cluster that appears as a count', () => {
    expect(listCaptions(['A', 'B', 'C', 'D'].map((title) => buildMapPlace(title)))).toEqual([]);
  });
});
