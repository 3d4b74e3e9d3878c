const LOCALE = 'en-GB';
const DATE_FORMAT = new Intl.DateTimeFormat(LOCALE, { dateStyle: 'medium' });
const DATE_TIME_FORMAT = new Intl.DateTimeFormat(LOCALE, {
  dateStyle: 'medium',
  timeStyle: 'short',
});

export function formatNumber(value: number): string {
  return value.toLocaleString(LOCALE);
}

/** `noun` is a singular whose plural ends in "s". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${count === 1 ? noun : `${noun}s`}`;
}

export function formatDate(timestamp: string): string {
  return DATE_FORMAT.format(new Date(timestamp));
}

export function formatDateTime(timestamp: string): string {
  return DATE_TIME_FORMAT.format(new Date(timestamp));
}
