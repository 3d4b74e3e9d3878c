import {
  formatInterval,
  type PlaceInput,
  type SpecialInterval,
  type WeeklyInterval,
} from '@lookabout/domain';
import isEqual from 'fast-deep-equal';
import { WEEKDAYS, WHEELCHAIR_LABELS } from '../constants';

/** Three versions of a place's fields: before both edits, and after each. */
export interface PlaceVersions {
  base: PlaceInput;
  local: PlaceInput;
  remote: PlaceInput;
}

/** One field or field group that the remote edit changed. */
export interface PlaceDifference {
  label: string;
  remoteFields: Partial<PlaceInput>;
  remoteText: string;
  localText: string;
  isChangedLocally: boolean;
}

interface FieldGroup {
  label: string;
  fields: (keyof PlaceInput)[];
  /** Defaults to the values of `fields`, joined by commas. */
  formatFields?: (place: PlaceInput) => string;
}

function appendNote(text: string, note: string | null): string {
  return note ? `${text} (${note})` : text;
}

function formatWeeklyHours(intervals: WeeklyInterval[]): string {
  return intervals
    .toSorted((a, b) => a.weekday - b.weekday || a.opens.localeCompare(b.opens))
    .map((row) => appendNote(`${WEEKDAYS[row.weekday - 1].name} ${formatInterval(row)}`, row.note))
    .join('\n');
}

function formatSpecialInterval({
  startDate,
  endDate,
  opens,
  closes,
  note,
}: SpecialInterval): string {
  const dates = startDate === endDate ? startDate : `${startDate} to ${endDate}`;
  const times = opens && closes ? formatInterval({ opens, closes }) : 'closed';
  return appendNote(`${dates} ${times}`, note);
}

function listFieldGroups(getCategoryName: (categoryId: string) => string): FieldGroup[] {
  return [
    { label: 'Name', fields: ['name'] },
    {
      label: 'Category',
      fields: ['categoryId'],
      formatFields: ({ categoryId }) => getCategoryName(categoryId),
    },
    { label: 'Description', fields: ['description'] },
    { label: 'Source of the description', fields: ['descriptionCredit'] },
    {
      label: 'Keywords',
      fields: ['keywords'],
      formatFields: ({ keywords }) => keywords.join('\n'),
    },
    {
      label: 'Wheelchair access',
      fields: ['wheelchair'],
      formatFields: ({ wheelchair }) => (wheelchair ? WHEELCHAIR_LABELS[wheelchair] : ''),
    },
    {
      label: 'In the shopping guide',
      fields: ['isBusiness'],
      formatFields: ({ isBusiness }) => (isBusiness ? 'Yes' : 'No'),
    },
    { label: 'Position', fields: ['lat', 'lon'] },
    { label: 'Street and number', fields: ['street'] },
    { label: 'Postcode', fields: ['postcode'] },
    { label: 'Town', fields: ['city'] },
    { label: 'Phone', fields: ['phone'] },
    { label: 'E-mail', fields: ['email'] },
    { label: 'Website', fields: ['website'] },
    {
      label: 'Opening hours',
      fields: ['openingHours'],
      formatFields: ({ openingHours }) => formatWeeklyHours(openingHours),
    },
    { label: 'Hours in words', fields: ['hoursText'] },
    {
      label: 'Holidays and seasons',
      fields: ['specialHours'],
      formatFields: ({ specialHours }) => specialHours.map(formatSpecialInterval).sort().join('\n'),
    },
  ];
}

export function listDifferences(
  { base, local, remote }: PlaceVersions,
  getCategoryName: (categoryId: string) => string,
): PlaceDifference[] {
  return listFieldGroups(getCategoryName)
    .filter(({ fields }) => fields.some((field) => !isEqual(base[field], remote[field])))
    .map(({ label, fields, formatFields = (place) => fields
          .map((field) => place[field] as string)
          .join(', ') }) => ({
      label,
      remoteFields: Object.fromEntries(fields.map((field) => [field, remote[field]])),
      remoteText: formatFields(remote),
      localText: formatFields(local),
      isChangedLocally: formatFields(local) !== formatFields(base),
    }));
}
