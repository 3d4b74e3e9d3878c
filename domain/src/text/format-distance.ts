const kilometreFormats = new Map<string, Intl.NumberFormat>();

/** Cached because each `Intl.NumberFormat` constructor call crosses into platform code on Hermes. */
function getKilometreFormat(locale: string): Intl.NumberFormat {
  let format = kilometreFormats.get(locale);
  if (!format) {
    format = new Intl.NumberFormat(locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
    kilometreFormats.set(locale, format);
  }
  return format;
}

/** Rounds to 10 m, and from 1 km to 100 m. The unit follows the rounded value: 996 m is "1.0 km". */
export function formatDistance(distanceM: number, locale: string): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return `${roundedM} m`;
  return `${getKilometreFormat(locale).format(Math.round(distanceM / 100) / 10)} km`;
}
