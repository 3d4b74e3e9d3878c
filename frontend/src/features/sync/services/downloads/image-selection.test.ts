import type { PlaceImage } from '@lookabout/domain';
import { buildPlaceImage } from '@lookabout/domain/test';
import { selectImageFiles } from './image-selection';

function buildGallery(placeId: string, overrides: Partial<PlaceImage> = {}) {
  const images = [1, 2].map((position) =>
    buildPlaceImage({ id: `${placeId}${position}`, placeId, ...overrides }),
  );
  return { id: placeId, images };
}

function selectNames(places: ReturnType<typeof buildGallery>[], favouriteIds: string[] = []) {
  return selectImageFiles(places, new Set(favouriteIds)).map(({ url }) =>
    url.replace(/^.*\/|\.jpg$/g, ''),
  );
}

describe('selectImageFiles', () => {
  it('puts all thumbnails first, starting with those of the list rows', () => {
    expect(selectNames([buildGallery('a'), buildGallery('b')]).slice(0, 4)).toEqual([
      'a1-thumbnail',
      'b1-thumbnail',
      'a2-thumbnail',
      'b2-thumbnail',
    ]);
  });

  it("orders photos by favourites, then each place's first, then the rest", () => {
    const names = selectNames([buildGallery('a'), buildGallery('b'), buildGallery('c')], ['c']);

    expect(names.slice(6)).toEqual(['c1', 'c2', 'a1', 'b1', 'a2', 'b2']);
  });

  it('fills exactly 300,000,000 bytes', () => {
    expect(
      selectNames([buildGallery('a', { byteSize: 149_999_900, thumbnailByteSize: 100 })]),
    ).toContain('a2');
  });

  it('drops the file of lowest priority above 300,000,000 bytes', () => {
    expect(
      selectNames([buildGallery('a', { byteSize: 149_999_901, thumbnailByteSize: 100 })]),
    ).toEqual(['a1-thumbnail', 'a2-thumbnail', 'a1']);
  });

  it('selects a file once when several images share it', () => {
    expect(selectNames([buildGallery('a', { id: 'shared' })])).toEqual([
      'shared-thumbnail',
      'shared',
    ]);
  });
});
