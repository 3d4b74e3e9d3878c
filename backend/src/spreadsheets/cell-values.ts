import { normalizeSearchText, type WheelchairAccess } from '@lookabout/domain';
import { hasFiveDigitPostcodes } from '../core/country-conventions';

const YES_PATTERN = /^(yes|y|true|1|x|ja|j|wahr|oui|vrai|si|sim|verdadero|vero|tak|有|可)$/;
const NO_PATTERN = /^(no|n|false|0|nein|falsch|non|faux|nao|nee|falso|nie|無|不可)$/;
const LIMITED_PATTERN =
  /^(limited|partial|partly|eingeschrankt|teilweise|limite|partiel|limitado|parcial|parziale)$/;

const OSM_ID_PATTERN = /^(?:https?:\/\/[\w.]+\/)?(node|way|relation|[nwr])[/ ]?(\d{1,15})$/;
const OSM_TYPES = ['node', 'way', 'relation'];

export function parseYesOrNo(text: string): boolean | undefined {
  const word = normalizeSearchText(text);
  if (YES_PATTERN.test(word)) return true;
  return NO_PATTERN.test(word) ? false : undefined;
}

export function parseWheelchairAccess(text: string): WheelchairAccess | null | undefined {
  if (text === '') return null;
  if (LIMITED_PATTERN.test(normalizeSearchText(text))) return 'limited';
  const isAccessible = parseYesOrNo(text);
  if (isAccessible === undefined) return undefined;
  return isAccessible ? 'yes' : 'no';
}

/** Reads "way/123", "w123" or the object's URL as "way/123". */
export function parseOsmId(text: string): string | null {
  const match = OSM_ID_PATTERN.exec(text.toLowerCase());
  return match && `${OSM_TYPES.find((type) => type.startsWith(match[1]))}/${match[2]}`;
}

export function splitList(text: string): string[] {
  return text
    .split(/[;\n]/)
    .map((item) => item.trim())
    .filter(Boolean);
}

/** Undoes what spreadsheet programs do to a postcode that they take for a number. */
export function restorePostcode(text: string, countryCode: string | null): string {
  const postcode = text.replace(/^(\d+)[.,]00?$/, '$1');
  return hasFiveDigitPostcodes(countryCode) && /^\d{4}$/.test(postcode) ? `0${postcode}` : postcode;
}
