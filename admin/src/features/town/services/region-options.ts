import { findCountryName, type TownBasics } from '@lookabout/domain';
import type { ComboboxItem } from '@mantine/core';
import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';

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

function listCountryTimeZones(countryCode: string): RawTimeZone[] {
  const timeZones = rawTimeZones.filter((timeZone) => timeZone.countryCode === countryCode);
  // The IANA database assigns no zone to some territories, such as Kosovo.
  return timeZones.length > 0 ? timeZones : rawTimeZones;
}

/** Returns null for a country with several time zones. */
export function findOnlyTimeZone(countryCode: string): string | null {
  const timeZones = listCountryTimeZones(countryCode);
  return timeZones.length === 1 ? timeZones[0].name : null;
}

/** Lists the zones of `countryCode`, and `timeZone`, which the command line can set to any zone. */
export function listTimeZoneOptions({
  countryCode,
  timeZone,
}: Pick<TownBasics, 'countryCode' | 'timeZone'>): ComboboxItem[] {
  const options = listCountryTimeZones(countryCode).map(
    ({ name, mainCities, alternativeName }) => ({
      value: name,
      label: `${mainCities[0]} (${alternativeName})`,
    }),
  );
  const isListed = !timeZone || options.some(({ value }) => value === timeZone);
  return isListed ? options : [...options, { value: timeZone, label: timeZone }];
}
