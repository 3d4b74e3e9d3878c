import { Badge, Group, Radio, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/FieldGrid';
import type { PlaceDifference } from '../services/place-differences';
import classes from './DifferenceChoice.module.css';

export type VersionChoice = 'local' | 'remote';

interface DifferenceChoiceProps {
  difference: PlaceDifference;
  choice: VersionChoice;
  onChange: (choice: VersionChoice) => void;
}

function VersionOption({
  value,
  label,
  text,
}: {
  value: VersionChoice;
  label: string;
  text: string;
}): ReactElement {
  return (
    <label className={classes.option}>
      <Radio value={value} />
      <div>
        <Text size="sm" fw={700}>
          {label}
        </Text>
        <Text c={text ? undefined : 'dimmed'}>{text || 'Empty'}</Text>
      </div>
    </label>
  );
}

export function DifferenceChoice({
  difference,
  choice,
  onChange,
}: DifferenceChoiceProps): ReactElement {
  const label = (
    <Group gap="sm">
      {difference.label}
      {difference.isChangedLocally && (
        <Badge variant="light" color="warning">
          You both changed this
        </Badge>
      )}
    </Group>
  );
  return (
    <Radio.Group
      label={label}
      value={choice}
      onChange={(value) => onChange(value as VersionChoice)}
    >
      <FieldGrid>
        <VersionOption value="remote" label="Their version" text={difference.remoteText} />
        <VersionOption value="local" label="Your version" text={difference.localText} />
      </FieldGrid>
    </Radio.Group>
  );
}
