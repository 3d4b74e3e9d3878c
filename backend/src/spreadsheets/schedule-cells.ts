import type { SpecialInterval, WeeklyInterval } from '@lookabout/domain';

// One entry an interval, so that hours and their notes survive an export and import exactly:
//   Mo 09:00-12:00; Mo 14:00-18:00 "Last entry 17:30"
//   2027-12-24 10:00-14:00; 2027-12-25..2027-12-26 closed "Christmas"

const WEEKDAY_NAMES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

const DATE = String.raw`\d{4}-\d\d-\d\d`;
const TIMES = String.raw`(?<opens>\d\d:\d\d)[-–](?<closes>\d\d:\d\d)`;
const NOTE_AND_SEPARATOR = String.raw`(?: "(?<note>(?:[^"]|""){0,1000})")?\s*(?:;\s*|$)`;

const WEEKLY_ENTRY_PATTERN = new RegExp(
  `(?<weekday>${WEEKDAY_NAMES.join('|')}) ${TIMES}${NOTE_AND_SEPARATOR}`,
  'gy',
);
const SPECIAL_ENTRY_PATTERN = new RegExp(
  String.raw`(?<startDate>${DATE})(?:\.\.(?<endDate>${DATE}))? (?:closed|${TIMES})${NOTE_AND_SEPARATOR}`,
  'gy',
);

function formatEntry(
  days: string,
  { opens, closes, note }: WeeklyInterval | SpecialInterval,
): string {
  const entry = `${days} ${opens ? `${opens}-${closes}` : 'closed'}`;
  return note ? `${entry} "${note.replaceAll('"', '""')}"` : entry;
}

function parseNote(note: string | undefined): string | null {
  return note?.replaceAll('""', '"') ?? null;
}

/** Returns the named groups of each entry, or undefined unless the entries cover all of `text`. */
function matchEntries(text: string, pattern: RegExp): Record<string, string>[] | undefined {
  const matches = [...text.matchAll(pattern)];
  const matchedLength = matches.reduce((length, [entry]) => length + entry.length, 0);
  return matchedLength === text.length ? matches.map((match) => match.groups ?? {}) : undefined;
}

export function formatWeeklyHours(intervals: WeeklyInterval[]): string {
  return intervals
    .map((interval) => formatEntry(WEEKDAY_NAMES[interval.weekday - 1], interval))
    .join('; ');
}

export function parseWeeklyHours(text: string): WeeklyInterval[] | undefined {
  return matchEntries(text, WEEKLY_ENTRY_PATTERN)?.map(({ weekday, opens, closes, note }) => ({
    weekday: WEEKDAY_NAMES.indexOf(weekday) + 1,
    opens,
    closes,
    note: parseNote(note),
  }));
}

export function formatSpecialHours(intervals: SpecialInterval[]): string {
  return intervals
    .map((interval) => {
      const { startDate, endDate } = interval;
      return formatEntry(startDate === endDate ? startDate : `${startDate}..${endDate}`, interval);
    })
    .join('; ');
}

export function parseSpecialHours(text: string): SpecialInterval[] | undefined {
  return matchEntries(text, SPECIAL_ENTRY_PATTERN)?.map((entry) => ({
    startDate: entry.startDate,
    endDate: entry.endDate ?? entry.startDate,
    opens: entry.opens ?? null,
    closes: entry.closes ?? null,
    note: parseNote(entry.note),
  }));
}
