const MAX_TEXT_LENGTH = 100;
const MINUTES_PER_DEGREE = 60;
const SECONDS_PER_MINUTE = 60;

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(E[+-]?\d+)?$/;
/** Applies to NFKC, which turns ″ into ′′. "O" is excluded: it is east in German, west in French. */
const SEXAGESIMAL_PATTERN =
  /^(?<prefix>[NSEW-]?)(?<degrees>[\d.]+)(?:°(?:(?<minutes>[\d.]+)['′’](?:(?<seconds>[\d.]+)(?:["”]|['′]{2})?)?)?)?(?<suffix>[NSEW]?)$/;
const WKT_POINT_PATTERN = /^(?:SRID=4326;)?(?:MULTI)?POINT ?Z? ?\(+ ?(?<lon>\S+) +(?<lat>[^\s)]+)/i;

/** In the order in which they are tried; a comma may also be a decimal comma. */
const PAIR_SEPARATORS = [
  /[;/|]/,
  /,\s/,
  /,/,
  /\s+/,
  /(?<=[NS])\s/,
  /\s(?=[EW])/,
  /(?<=,\d+),(?=-?\d+,)/,
];

/** Reads "49.41", "49,41", "3.7° W" and "49°24'36"N". Returns NaN for any other text. */
export function parseDegrees(text: string): number {
  if (text.length > MAX_TEXT_LENGTH || /\d\s+\d/.test(text)) return NaN;
  const compactText = text
    .replace('º', '°')
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/[−–]/, '-')
    .replace(',', '.')
    .toUpperCase();
  // Adding 0 turns -0, which PostgreSQL would return as 0, into 0.
  if (DECIMAL_PATTERN.test(compactText)) return Number(compactText) + 0;

  const parts = SEXAGESIMAL_PATTERN.exec(compactText)?.groups;
  if (!parts) return NaN;
  const minutes = Number(parts.minutes ?? 0) + Number(parts.seconds ?? 0) / SECONDS_PER_MINUTE;
  if (minutes >= MINUTES_PER_DEGREE) return NaN;
  const degrees = Number(parts.degrees) + minutes / MINUTES_PER_DEGREE;
  return /[SW-]/.test(parts.prefix + parts.suffix) ? -degrees : degrees;
}

/** Whether `header` names the longitude first, as "lon/lat" does. */
export function isLongitudeFirst(header: string): boolean {
  return /(lon|lng).*lat/i.test(header);
}

/** Splits a cell with both coordinates. WKT has its own order, whatever `isLonFirst` says. */
export function splitCoordinatePair(
  text: string,
  isLonFirst = false,
): { lat: string; lon: string } | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const point = WKT_POINT_PATTERN.exec(text)?.groups;
  if (point) return { lat: point.lat, lon: point.lon };

  const pairText = text.replace(/[()[\]]/g, '').trim();
  for (const separator of PAIR_SEPARATORS) {
    const parts = pairText.split(separator).map((part) => part.trim());
    if (parts.length !== 2 || parts.map(parseDegrees).some(Number.isNaN)) continue;
    const [lat, lon] = isLonFirst ? parts.reverse() : parts;
    // "49,41" is one number with a decimal comma.
    return /^-?\d+,\d+$/.test(pairText) ? null : { lat, lon };
  }
  return null;
}
