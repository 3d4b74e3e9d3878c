/** Lower-case letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const APOSTROPHES = /['’‘`´ʼ]/g;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const WORD_SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;

/** Returns the words of `text` in lower case, without accents and punctuation, joined by spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}

export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}
