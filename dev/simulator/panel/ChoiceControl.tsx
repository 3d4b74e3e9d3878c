import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { SimulatorState } from '../state';
import { updateSimulator, useSimulator } from '../store';
import { ControlRow } from './ControlRow';

type ChoiceField =
  'movement' | 'fixQuality' | 'connection' | 'locationPermission' | 'cameraPermission';

interface ChoiceControlProps<Field extends ChoiceField> {
  label: string;
  field: Field;
  optionLabels: Record<SimulatorState[Field], string>;
}

export function ChoiceControl<Field extends ChoiceField>({
  label,
  field,
  optionLabels,
}: ChoiceControlProps<Field>): ReactElement {
  const selectedValue = useSimulator((state) => state[field]);
  return (
    <ControlRow label={label}>
      <View style={styles.control}>
        <SegmentedControl
          label={label}
          options={Object.entries<string>(optionLabels).map(([value, label]) => ({ value, label }))}
          selectedValue={selectedValue}
          onSelect={(value) => updateSimulator({ [field]: value })}
        />
      </View>
    </ControlRow>
  );
}

const styles = StyleSheet.create({ control: { flex: 1 } });
