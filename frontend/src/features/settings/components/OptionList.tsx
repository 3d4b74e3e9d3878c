import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';

interface OptionListProps<Value> {
  label: string;
  options: { value: Value; icon: IconName; label: string; description?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function OptionList<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map(({ value, ...rowProps }) => (
          <Row
            key={value}
            {...rowProps}
            role="radio"
            aria-checked={value === selectedValue}
            actionIcon={value === selectedValue ? 'radiobox-marked' : 'radiobox-blank'}
            onPress={() => onSelect(value)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
