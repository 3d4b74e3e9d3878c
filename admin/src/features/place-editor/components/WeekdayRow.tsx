import { Group, Stack, Text, TextInput } from '@mantine/core';
import { mdiClose, mdiPlus } from '@mdi/js';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { DEFAULT_INTERVAL } from '../constants';
import type { PlaceFormProps } from '../types';
import { CopyHoursMenu } from './CopyHoursMenu';
import { IntervalFields } from './IntervalFields';

const EMPTY_INTERVAL = { opens: '', closes: '' };

function WeeklyIntervalRow({
  form,
  index,
  name,
}: PlaceFormProps & { index: number; name: string }): ReactElement {
  const path = `openingHours.${index}`;
  return (
    <Group gap="xs" align="start">
      <IntervalFields
        form={form}
        path={path}
        interval={form.values.openingHours[index]}
        label={name}
      />
      <TextInput
        aria-label={`${name} note`}
        placeholder="Note"
        flex="1 1 4rem"
        ml="xs"
        {...form.getInputProps(`${path}.note`)}
      />
      <IconButton
        icon={mdiClose}
        label={`Remove these hours on ${name}`}
        color="secondary"
        onClick={() => form.removeListItem('openingHours', index)}
      />
    </Group>
  );
}

export function WeekdayRow({
  form,
  weekday,
  name,
}: PlaceFormProps & { weekday: number; name: string }): ReactElement {
  const { openingHours } = form.values;
  const indexes = [...openingHours.keys()].filter(
    (index) => openingHours[index].weekday === weekday,
  );
  const hasHours = indexes.length > 0;
  const addInterval = (): void =>
    form.insertListItem('openingHours', {
      weekday,
      ...(hasHours ? EMPTY_INTERVAL : DEFAULT_INTERVAL),
      note: null,
    });

  return (
    <Group component="li" gap={0} align="start" py="sm">
      <Text fw={600} w={104} lh="var(--touch-target-size)">
        {name}
      </Text>
      <Stack gap="sm" flex="1 1 19rem">
        {indexes.map((index) => (
          <WeeklyIntervalRow key={index} form={form} index={index} name={name} />
        ))}
        {!hasHours && (
          <Text c="dimmed" lh="var(--touch-target-size)">
            {openingHours.length > 0 ? 'Closed' : 'Hours unknown'}
          </Text>
        )}
      </Stack>
      <IconButton icon={mdiPlus} label={`Add hours on ${name}`} onClick={addInterval} />
      <CopyHoursMenu form={form} weekday={weekday} name={name} isDisabled={!hasHours} />
    </Group>
  );
}
