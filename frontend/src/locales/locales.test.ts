import { LANGUAGES, TRANSLATIONS } from '.';

const PLACEHOLDER_PATTERN = /{{.*?}}/g;

function listTexts(value: object | string, key = ''): { key: string; text: string }[] {
  if (typeof value === 'string') return [{ key, text: value }];
  return Object.entries(value).flatMap(([name, child]) => listTexts(child, `${key}.${name}`));
}

function listKeys(translations: object) {
  return listTexts(translations)
    .map(({ key }) => key)
    .sort();
}

function listPlaceholders(translations: object) {
  return listTexts(translations)
    .flatMap(({ key, text }) =>
      (text.match(PLACEHOLDER_PATTERN) ?? []).map((name) => `${key} ${name}`),
    )
    .sort();
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))('locale %s', (language) => {
  it('has exactly the English keys', () => {
    expect(listKeys(TRANSLATIONS[language])).toEqual(listKeys(TRANSLATIONS.en));
  });

  it('has exactly the English placeholders', () => {
    expect(listPlaceholders(TRANSLATIONS[language])).toEqual(listPlaceholders(TRANSLATIONS.en));
  });

  it('has no empty text', () => {
    expect(listTexts(TRANSLATIONS[language]).filter(({ text }) => !text.trim())).toEqual([]);
  });
});
