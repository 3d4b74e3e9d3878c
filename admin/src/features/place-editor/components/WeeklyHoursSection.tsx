import { Textarea } from '@mantine/core';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { RowList } from '@/components/RowList';
import { Section } from '@/components/Section';
import { WEEKDAYS } from '../constants';
import type { PlaceFormProps } from '../types';
import { WeekdayRow } from './WeekdayRow';

export function WeeklyHoursSection({
  form,
  hasGeneratedHours,
}: PlaceFormProps & { hasGeneratedHours: boolean }): ReactElement {
  return (
    <Section title="Opening hours">
      {hasGeneratedHours && (
        <Banner tone="primary">
          These hours came from OpenStreetMap or a spreadsheet, and their holidays and seasons renew
          by themselves. <b>Once you change any of them, they are yours to keep up to date:</b>{' '}
          holidays are no longer renewed, and new map files leave them alone.
        </Banner>
      )}
      <RowList>
        {WEEKDAYS.map((day) => (
          <WeekdayRow key={day.weekday} form={form} {...day} />
        ))}
      </RowList>
      {form.errors.openingHours && <Banner tone="error">{form.errors.openingHours}</Banner>}
      <Textarea
        label="Hours in words"
        description="For what fixed times cannot say, such as “By appointment”."
        autosize
        {...form.getInputProps('hoursText')}
      />
    </Section>
  );
}
