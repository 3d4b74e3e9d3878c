// The opening_hours library corrects wording outside its syntax, and does not report these guesses.

const TWO_LETTER_WORD_PATTERN = /(?<!\p{L})\p{Script=Latin}{2}(?!\p{L})/gu;
const ENGLISH_WORDS = new Set('mo tu we th fr sa su ph sh am pm to'.split(' '));
/** Each is another day in French, Spanish or Czech. */
const GERMAN_WEEKDAYS = new Set(['di', 'mi', 'do', 'so']);
const GERMAN_WORD_PATTERN = /\b(mo|fr|uhr)\b/;
const GERMAN_COUNTRY_CODES = new Set(['AT', 'DE', 'LI']);

/** Without a day of the month, "mar" is also Tuesday in French, Spanish and Italian. */
const MARCH_PATTERN = /\bmar\b(?! \d\d (off|closed|\d))/;
const OTHER_MONTH_PATTERN = /\b(jan|feb|apr|may|jun|jul|aug|sep|oct|nov|dec)\b/;

const AMBIGUOUS_TIME_PATTERNS = [
  // "open" would be open at all times.
  /^\D*$/,
  // "Mo-Fr 9-12; 14-18" would be open on Sunday afternoon.
  /\p{L}[^;]*;\s*\d\d?([:.]\d\d)?\s*[-–]/u,
  // "6-11pm" would open in the morning.
  /\d\s*(-|–|to)\s*[\d:.]+\s*p\.?m/,
];

function hasAmbiguousWeekday(text: string, countryCode: string): boolean {
  const isGerman = GERMAN_COUNTRY_CODES.has(countryCode) || GERMAN_WORD_PATTERN.test(text);
  const isKnownWord = (word: string): boolean =>
    ENGLISH_WORDS.has(word) || (isGerman && GERMAN_WEEKDAYS.has(word));
  const words = text.match(TWO_LETTER_WORD_PATTERN) ?? [];
  return !words.every(isKnownWord) || (MARCH_PATTERN.test(text) && !OTHER_MONTH_PATTERN.test(text));
}

/** Whether the author of `expression` may have meant other days or times than the library reads. */
export function hasAmbiguousWording(expression: string, countryCode = ''): boolean {
  const text = expression.toLowerCase();
  return (
    hasAmbiguousWeekday(text, countryCode) ||
    AMBIGUOUS_TIME_PATTERNS.some((pattern) => pattern.test(text))
  );
}
