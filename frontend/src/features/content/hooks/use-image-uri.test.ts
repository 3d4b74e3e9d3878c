import { buildPlaceImage } from '@lookabout/domain/test';
import { act } from '@testing-library/react-native';
import { useDeviceState } from '@/services/device-state';
import { createFakeAdapters } from '../../../../test/fakes/adapters';
import { renderHookWithAdapters } from '../../../../test/render-hook';
import { useImageCache } from '../store';
import { useImageUri } from './use-image-uri';

const image = buildPlaceImage({
  url: 'https://guide.example/a',
  thumbnailUrl: 'https://guide.example/b',
});
const DISPLAY_PATH = 'offline/images/image-a';
const THUMBNAIL_PATH = 'offline/images/image-b';

describe('useImageUri', () => {
  it.each([
    ['display', [DISPLAY_PATH, THUMBNAIL_PATH], true, `file:///documents/${DISPLAY_PATH}`],
    ['display', [THUMBNAIL_PATH], true, image.url],
    ['display', [THUMBNAIL_PATH], false, `file:///documents/${THUMBNAIL_PATH}`],
    ['display', [], false, null],
    ['thumbnail', [THUMBNAIL_PATH], true, `file:///documents/${THUMBNAIL_PATH}`],
    ['thumbnail', [], true, null],
  ] as const)(
    'for "%s" with %j cached and isOnline %s is %s',
    (variant, cachedPaths, isOnline, expectedUri) => {
      useImageCache.setState({ localPaths: new Set(cachedPaths) });
      useDeviceState.setState({ isOnline });

      const { result } = renderHookWithAdapters(createFakeAdapters(), () =>
        useImageUri(image, variant),
      );

      expect(result.current).toBe(expectedUri);
    },
  );

  it('is null without an image', () => {
    const { result } = renderHookWithAdapters(createFakeAdapters(), () =>
      useImageUri(undefined, 'display'),
    );

    expect(result.current).toBeNull();
  });

  it('does not render again when another image is cached', () => {
    const onRender = jest.fn();
    renderHookWithAdapters(createFakeAdapters(), () => onRender(useImageUri(image, 'thumbnail')));

    act(() => useImageCache.setState({ localPaths: new Set(['offline/images/image-other']) }));

    expect(onRender).toHaveBeenCalledTimes(1);
  });
});
