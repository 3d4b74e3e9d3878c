import { closingTimeSchema, isAllDay, isOvernight, type TimeInterval } from '@lookabout/domain';
import { Group, Input, Text, TextInput } from '@mantine/core';
import { useId, type ReactElement } from 'react';
import { normalizeTime } from '../services/normalize-time';
import type { PlaceFormProps } from '../types';

const WIDTH_PX = 168;

interface IntervalFieldsProps extends PlaceFormProps {
  /** Form path of `interval`, such as "openingHours.0". */
  path: string;
  interval: TimeInterval;
  /** Starts the accessible name of both fields. */
  label: string;
}

function endsOnNextDay(interval: TimeInterval): boolean {
  const isComplete = [interval.opens, interval.closes].every(
    (time) => closingTimeSchema.safeParse(time).success,
  );
  return isComplete && isOvernight(interval) && !isAllDay(interval);
}

/** Text fields, because a native time field cannot hold 24:00. */
export function IntervalFields({ form, path, interval, label }: IntervalFieldsProps): ReactElement {
  const errorId = useId();
  const error = form.errors[`${path}.opens`] ?? form.errors[`${path}.closes`];

  const renderField = (field: keyof TimeInterval): ReactElement => {
    const normalizeField = (): void => {
      const time = normalizeTime(interval[field]);
      if (time !== interval[field]) form.setFieldValue(`${path}.${field}`, time);
    };
    return (
      <TextInput
        aria-label={`${label} ${field}`}
        aria-errormessage={error ? errorId : undefined}
        inputMode="numeric"
        flex={1}
        styles={{ input: { textAlign: 'center', paddingInline: 0 } }}
        {...form.getInputProps(`${path}.${field}`)}
        error={`${path}.${field}` in form.errors}
        onBlur={normalizeField}
        onKeyDown={(event) => event.key === 'Enter' && normalizeField()}
      />
    );
  };

  return (
    <div style={{ width: WIDTH_PX }}>
      <Group gap="xs" wrap="nowrap">
        {renderField('opens')}–{renderField('closes')}
      </Group>
      {error && (
        <Input.Error id={errorId} role="alert" size="md">
          {error}
        </Input.Error>
      )}
      {endsOnNextDay(interval) && (
        <Text size="xs" c="dimmed">
          Closes on the next day
        </Text>
      )}
    </div>
  );
}
