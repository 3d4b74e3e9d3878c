import type { SpecialInterval } from '@lookabout/domain';
import { Button, Group, Text } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { RowList } from '@/components/RowList';
import { Section } from '@/components/Section';
import type { PlaceFormProps } from '../types';
import { SpecialHoursRow } from './SpecialHoursRow';

/** Seasonal hours from OpenStreetMap can have hundreds of rows. */
const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_INCREMENT = 20;
const NEW_ROW: SpecialInterval = {
  startDate: '',
  endDate: '',
  opens: null,
  closes: null,
  note: null,
};

export function SpecialHoursSection({ form }: PlaceFormProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const { specialHours } = form.values;
  const hiddenCount = specialHours.length - visibleCount;
  const addRow = (): void => {
    form.insertListItem('specialHours', NEW_ROW, 0);
    setVisibleCount(visibleCount + 1);
  };

  return (
    <Section title="Holidays and seasons">
      <Group>
        <Text size="sm" c="dimmed" flex="1 1 14rem">
          These replace the weekly hours on their dates. Where two overlap, the shorter one applies.
        </Text>
        <Button variant="default" leftSection={<Icon path={mdiPlus} />} onClick={addRow}>
          Add dates
        </Button>
      </Group>
      <RowList>
        {specialHours.slice(0, visibleCount).map((_row, index) => (
          <SpecialHoursRow key={index} form={form} index={index} />
        ))}
      </RowList>
      {hiddenCount > 0 && (
        <Button
          variant="subtle"
          onClick={() => setVisibleCount(visibleCount + ROW_COUNT_INCREMENT)}
        >
          Show more ({hiddenCount})
        </Button>
      )}
    </Section>
  );
}
