const TYPED_TIME_PATTERN = /^(\d{1,2}?)(?:[:.,h ]?(\d{2}))?$/;

/** Turns "9", "930" or "9.30" into "HH:mm". Other text is returned unchanged, for validation to refuse. */
export function normalizeTime(text: string): string {
  const match = TYPED_TIME_PATTERN.exec(text.trim());
  if (!match) return text;
  const [, hours, minutes = '00'] = match;
  return `${hours.padStart(2, '0')}:${minutes}`;
}
