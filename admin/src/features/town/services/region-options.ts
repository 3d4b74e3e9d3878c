import { findCountryName } from '@lookabout/domain';
import type { ComboboxItem } from '@mantine/core';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
/** Groupings, test locales and "unknown region", which `Intl` names too. */
const NON_COUNTRY_CODES = ['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ'];

/** `Intl.Locale` replaces a withdrawn code such as DD with its successor. */
function isCurrentCountryCode(code: string): boolean {
  return !NON_COUNTRY_CODES.includes(code) && new Intl.Locale(`en-${code}`).region === code;
}

/** `Intl` can name a country but not list them, so this tries every code. */
export function listCountryOptions(): ComboboxItem[] {
  return LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
    .filter(isCurrentCountryCode)
    .flatMap((value) => {
      const label = findCountryName(value);
      return label ? [{ value, label }] : [];
    })
    .sort((a, b) => a.label.localeCompare(b.label));
}

/** Includes `currentTimeZone`, which may be an alias that the browser does not list. */
export function listTimeZoneOptions(currentTimeZone: string): ComboboxItem[] {
  const timeZones = new Set([...Intl.supportedValuesOf('timeZone'), currentTimeZone]);
  return [...timeZones].map((value) => ({ value, label: value.replaceAll('_', ' ') }));
}
