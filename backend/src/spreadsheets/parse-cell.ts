import { placeInputSchema, type PlaceInput } from '@lookabout/domain';
import { parseWheelchairAccess, parseYesOrNo, splitList } from './cell-values';
import { parseDegrees } from './coordinates';
import { createExcerpt, type ParsedCells } from './parsed-cells';
import type { ExportField } from './place-cells';
import { parseSpecialHours, parseWeeklyHours } from './schedule-cells';

interface CellRule {
  inputField: keyof PlaceInput;
  /** Converts the text for the field's schema. Returns undefined for wrong syntax. */
  convert?: (cell: string) => unknown;
  syntaxMessage?: string;
  /** An invalid value is left out with a warning, and the row is imported without it. */
  isSkippable?: boolean;
  /** Finds the first value in a cell that holds several, or a value and prose. */
  valuePattern?: RegExp;
}

export type ValueField = Exclude<ExportField, 'id' | 'osmId' | 'category' | 'hours'>;

const CELL_RULES: Record<ValueField, CellRule> = {
  name: { inputField: 'name' },
  lat: { inputField: 'lat', convert: parseDegrees },
  lon: { inputField: 'lon', convert: parseDegrees },
  description: { inputField: 'description' },
  descriptionCredit: { inputField: 'descriptionCredit' },
  street: { inputField: 'street' },
  postcode: { inputField: 'postcode' },
  city: { inputField: 'city' },
  keywords: { inputField: 'keywords', convert: splitList },
  phone: { inputField: 'phone', isSkippable: true, valuePattern: /[+(]?\d[\d ()-]{5,20}\d/ },
  email: {
    inputField: 'email',
    isSkippable: true,
    valuePattern: /[^\s<(:,;/]{1,64}@[^\s>),;/]{1,255}\p{L}/u,
  },
  website: { inputField: 'website', isSkippable: true, valuePattern: /(https?:\/\/|www\.)\S+/i },
  isBusiness: { inputField: 'isBusiness', convert: parseYesOrNo, isSkippable: true },
  wheelchair: { inputField: 'wheelchair', convert: parseWheelchairAccess, isSkippable: true },
  hoursText: { inputField: 'hoursText' },
  weeklyHours: {
    inputField: 'openingHours',
    convert: parseWeeklyHours,
    syntaxMessage: 'Enter each day on its own, such as Mo 09:00-18:00; Tu 09:00-18:00',
  },
  specialHours: {
    inputField: 'specialHours',
    convert: parseSpecialHours,
    syntaxMessage: 'Enter dates such as 2027-12-24 10:00-14:00; 2027-12-25..2027-12-26 closed',
  },
};

export function parseCell(field: ValueField, cell: string): ParsedCells {
  const { inputField, convert, syntaxMessage, isSkippable, valuePattern } = CELL_RULES[field];
  const schema = placeInputSchema.shape[inputField];
  const value = convert ? convert(cell) : cell;
  const { data, error } = schema.safeParse(value);
  if (!error) return { edit: { [inputField]: data } };

  const excerpt = createExcerpt(cell);
  const firstValue = valuePattern && schema.safeParse(valuePattern.exec(cell)?.[0]).data;
  if (typeof firstValue === 'string') {
    const message = `Only ${firstValue} is taken from "${excerpt}".`;
    return { edit: { [inputField]: firstValue }, warnings: [{ field, message }] };
  }

  const advice = (value === undefined && syntaxMessage) || error.issues[0].message;
  return isSkippable
    ? { warnings: [{ field, message: `"${excerpt}" is left out. ${advice}.` }] }
    : { errors: [{ field, message: `"${excerpt}" cannot be used. ${advice}.` }] };
}
