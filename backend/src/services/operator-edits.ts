import { listChangedFields, type PlaceRecord } from './place-records';

const HOURS_FIELDS = ['openingHours', 'specialHours', 'hoursText'] as const;

/** The fields that an operator can edit. Those of one group are protected together. */
const EDITABLE_FIELD_GROUPS = [
  ['categoryId'],
  ['name'],
  ['description', 'descriptionCredit'],
  ['lat', 'lon'],
  ['street'],
  ['postcode'],
  ['city'],
  ['phone'],
  ['email'],
  ['website'],
  ['isBusiness'],
  ['wheelchair'],
  ['keywords'],
  [...HOURS_FIELDS, 'hoursExpression'],
] as const satisfies (keyof PlaceRecord)[][];

type EditableField = (typeof EDITABLE_FIELD_GROUPS)[number][number];
export type PlaceEdit = Partial<Pick<PlaceRecord, EditableField>>;

/** Applies `edit` and protects the fields that it changes against later OSM imports. */
export function applyOperatorEdit(storedRecord: PlaceRecord, edit: PlaceEdit): PlaceRecord {
  const record = { ...storedRecord, ...edit };
  const changedFields = listChangedFields(storedRecord, record);
  const protectedFields = EDITABLE_FIELD_GROUPS.filter((group) =>
    group.some((field) => changedFields.includes(field)),
  ).flat();
  // With the stored expression, the daily renewal would overwrite the edited hours.
  const hasEditedHours = HOURS_FIELDS.some((field) => changedFields.includes(field));
  return {
    ...record,
    hoursExpression: hasEditedHours ? (edit.hoursExpression ?? null) : record.hoursExpression,
    editedFields: [...new Set([...storedRecord.editedFields, ...protectedFields])],
  };
}

/** Applies those of `osmFields` that the operator has not edited. */
export function applyOsmFields(storedRecord: PlaceRecord, osmFields: PlaceEdit): PlaceRecord {
  const entries = Object.entries(osmFields).filter(
    ([field]) => !storedRecord.editedFields.includes(field),
  );
  return { ...storedRecord, ...Object.fromEntries(entries) };
}
