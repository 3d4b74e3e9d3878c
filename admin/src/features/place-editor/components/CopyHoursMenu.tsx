import { Menu } from '@mantine/core';
import { mdiContentCopy } from '@mdi/js';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { copyDayHours } from '../services/weekly-hours';
import type { PlaceFormProps } from '../types';

const COPY_TARGETS = [
  { label: 'Copy to Monday–Friday', weekdays: [1, 2, 3, 4, 5] },
  { label: 'Copy to Monday–Saturday', weekdays: [1, 2, 3, 4, 5, 6] },
  { label: 'Copy to every day', weekdays: [1, 2, 3, 4, 5, 6, 7] },
];

interface CopyHoursMenuProps extends PlaceFormProps {
  weekday: number;
  name: string;
  isDisabled: boolean;
}

export function CopyHoursMenu({
  form,
  weekday,
  name,
  isDisabled,
}: CopyHoursMenuProps): ReactElement {
  const copyHours = (targetWeekdays: number[]): void =>
    form.setValues({
      openingHours: copyDayHours(form.values.openingHours, weekday, targetWeekdays),
    });

  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <IconButton
          icon={mdiContentCopy}
          label={`Copy the hours of ${name}`}
          disabled={isDisabled}
        />
      </Menu.Target>
      <Menu.Dropdown>
        {COPY_TARGETS.map(({ label, weekdays }) => (
          <Menu.Item key={label} onClick={() => copyHours(weekdays)}>
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
