import i18next from 'i18next';
import { initializeI18n } from '@/services/i18n';
import { formatByteSize } from './byte-size';

beforeAll(initializeI18n);

it.each([
  [0, 'en', '0\u00a0MB'],
  [1, 'en', '0.1\u00a0MB'],
  [2_400_000, 'de', '2,4\u00a0MB'],
  [21_400_000, 'fr', '21\u00a0Mo'],
])('formats %i bytes in "%s" as "%s"', (byteSize, language, expected) => {
  expect(formatByteSize(byteSize, i18next.getFixedT(language))).toBe(expected);
});
