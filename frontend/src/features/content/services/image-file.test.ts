import { buildPlaceImage } from '@lookabout/domain/test';
import { getImageFile } from './image-file';

it.each([
  ['https://guide.example/files/3fa9.jpg', 'offline/images/image-3fa9.jpg'],
  ['https://guide.example/files/a b.jpg?v=2', 'offline/images/image-a_b.jpg_v_2'],
  ['https://guide.example/files/..', 'offline/images/image-..'],
])('stores %s at %s', (url, expectedPath) => {
  expect(getImageFile(buildPlaceImage({ url }), 'display').localPath).toBe(expectedPath);
});
