import { expect, it } from 'vitest';
import { measureText, selectLabelName } from './label-font';
import { LABEL_STYLES } from './label-styles';

it.each(['Hauptstraße', 'Świętojańska', 'Đường Lê Lợi'])('draws "%s" in Space Grotesk', (name) => {
  expect(selectLabelName({ name })).toEqual({ text: name, fontFamily: 'Map Space Grotesk' });
});

it.each(['Ερμού', 'Хрещатик'])('draws "%s" in the fallback font', (name) => {
  expect(selectLabelName({ name, 'name:en': 'High Street' })).toEqual({
    text: name,
    fontFamily: 'Map Inter',
  });
});

it.each(['name:en', 'int_name', 'name:ja-Latn'])('uses %s when no font has the script', (key) => {
  expect(selectLabelName({ name: '中央通り', [key]: 'Chūō-dōri' }).text).toBe('Chūō-dōri');
});

it.each(['中央通り', 'شارع النيل', 'Park 🌳', ' ', 'a'.repeat(61)])(
  'omits the name "%s"',
  (name) => {
    expect(selectLabelName({ name })).toBeUndefined();
  },
);

it('composes combining accents', () => {
  expect(selectLabelName({ name: 'Alle\u0301e' }).text).toBe('All\u00e9e');
});

it('applies the kerning of a pair', () => {
  const measureWidthPx = (name) =>
    measureText(selectLabelName({ name }), LABEL_STYLES.minorRoad).widthPx;

  expect(measureWidthPx('AV')).toBeLessThan(measureWidthPx('A') + measureWidthPx('V'));
});
