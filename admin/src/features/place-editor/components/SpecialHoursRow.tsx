import { Group, SegmentedControl, Stack, TextInput } from '@mantine/core';
import { mdiClose } from '@mdi/js';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { DEFAULT_INTERVAL } from '../constants';
import type { PlaceFormProps } from '../types';
import { IntervalFields } from './IntervalFields';

const CLOSED_TIMES = { opens: null, closes: null };

export function SpecialHoursRow({ form, index }: PlaceFormProps & { index: number }): ReactElement {
  const path = `specialHours.${index}`;
  const { startDate, endDate, opens, closes } = form.values.specialHours[index];
  const interval = opens === null || closes === null ? null : { opens, closes };

  const setIsOpen = (isOpen: boolean): void => {
    const times = isOpen ? DEFAULT_INTERVAL : CLOSED_TIMES;
    form.setFieldValue(`${path}.opens`, times.opens);
    form.setFieldValue(`${path}.closes`, times.closes);
  };
  const fillEndDate = (): void => {
    if (startDate && !endDate) form.setFieldValue(`${path}.endDate`, startDate);
  };

  return (
    <Stack component="li" gap="sm" py="md">
      <Group gap="sm" align="start">
        <TextInput
          type="date"
          label="First day"
          flex="1 1 9rem"
          {...form.getInputProps(`${path}.startDate`)}
          onBlur={fillEndDate}
        />
        <TextInput
          type="date"
          label="Last day"
          flex="1 1 9rem"
          {...form.getInputProps(`${path}.endDate`)}
        />
      </Group>
      <Group gap="sm" align="start">
        <SegmentedControl
          aria-label="Open or closed"
          data={['Closed', 'Open']}
          value={interval ? 'Open' : 'Closed'}
          onChange={(value) => setIsOpen(value === 'Open')}
        />
        {interval && (
          <IntervalFields form={form} path={path} interval={interval} label="On these dates" />
        )}
        <TextInput
          aria-label="Note for these dates"
          placeholder="Note"
          flex="1 1 6rem"
          {...form.getInputProps(`${path}.note`)}
        />
        <IconButton
          icon={mdiClose}
          label="Remove these dates"
          color="secondary"
          onClick={() => form.removeListItem('specialHours', index)}
        />
      </Group>
    </Stack>
  );
}
