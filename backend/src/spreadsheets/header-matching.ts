import { groupBy, IMPORT_FIELDS, splitSearchWords, type ImportField } from '@lookabout/domain';
import { HEADER_SYNONYMS } from './header-synonyms';

const MAX_HEADER_LENGTH = 60;

/** "Image URL" is not the website, and "Address ID" is not the street. */
const OTHER_SUBJECT_PATTERN =
  /\b(image|img|photo|picture|logo|icon|bild|foto|imagen|fax|file|owner|comment|id|cod)\b/;

export interface HeaderMatch {
  field: ImportField;
  /** The index of the synonym in its field's list; lower is better. */
  rank: number;
  /** Whether the synonym is the whole header, and not one word of it. */
  isWholeHeader: boolean;
}

/** Splits "geoLat" and "phone1" too. */
function splitHeaderWords(header: string): string[] {
  return splitSearchWords(header.replace(/(\p{Ll})(\p{Lu}|\d)/gu, '$1 $2'));
}

/** "ä" is already "a" here; reducing "ae" too makes both German spellings match. */
function createLookupKey(words: string[]): string {
  return words.join('').replace(/([aou])e/g, '$1');
}

const SYNONYMS_BY_KEY = groupBy(
  IMPORT_FIELDS.flatMap((field) =>
    HEADER_SYNONYMS[field].split(/,\s*/).map((synonym, rank) => ({
      field,
      rank,
      key: createLookupKey(splitHeaderWords(synonym)),
      isVague: synonym.startsWith('='),
    })),
  ),
  (synonym) => synonym.key,
);

/** Returns the fields that `header` can name. */
export function matchHeader(header: string): HeaderMatch[] {
  if (header.length > MAX_HEADER_LENGTH) return [];

  const words = splitHeaderWords(header);
  const synonyms = SYNONYMS_BY_KEY.get(createLookupKey(words));
  if (synonyms) return synonyms.map(({ field, rank }) => ({ field, rank, isWholeHeader: true }));

  if (OTHER_SUBJECT_PATTERN.test(words.join(' '))) return [];
  return words
    .flatMap((word) => SYNONYMS_BY_KEY.get(createLookupKey([word])) ?? [])
    .filter((synonym) => !synonym.isVague)
    .map(({ field, rank }) => ({ field, rank, isWholeHeader: false }));
}

/** Web and e-mail addresses contain synonyms ("www", "mail") but are never headers. */
export function isPlaceHeader(cell: string): boolean {
  return !/\w@\w|www\.|:\/\//.test(cell) && matchHeader(cell).length > 0;
}
