import type { Town } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { CopyableRow } from './CopyableRow';

type ContactDetails = Omit<Town['operator'], 'name'>;

const FIELD_ICONS = [
  ['address', 'map-marker-outline'],
  ['phone', 'phone-outline'],
  ['email', 'email-outline'],
  ['website', 'web'],
] as const;

/** Returns one row per filled field, as an array so that a `RowGroup` can separate them. */
export function renderContactRows(details: ContactDetails): ReactElement[] {
  return FIELD_ICONS.flatMap(([field, icon]) => {
    const text = details[field];
    return text ? <CopyableRow key={field} icon={icon} text={text} /> : [];
  });
}
