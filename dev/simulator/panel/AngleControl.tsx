import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { useTheme } from '@/contexts/theme-context';
import { updateSimulator, useSimulator } from '../store';
import { ControlRow } from './ControlRow';

const VALUE_WIDTH = 34;

interface AngleControlProps {
  label: string;
  field: 'headingDeg' | 'pitchDeg' | 'rollDeg';
  minDeg: number;
  maxDeg: number;
}

export function AngleControl({ label, field, minDeg, maxDeg }: AngleControlProps): ReactElement {
  const { name, colors } = useTheme();
  const angleDeg = useSimulator((state) => Math.round(state[field]));
  return (
    <ControlRow label={label}>
      <input
        type="range"
        aria-label={label}
        min={minDeg}
        max={maxDeg}
        value={angleDeg}
        onChange={({ target }) => updateSimulator({ [field]: target.valueAsNumber })}
        style={{ flex: 1, accentColor: colors.primary, colorScheme: name, outline: 'revert' }}
      />
      <AppText variant="captionStrong" style={styles.value}>
        {angleDeg}°
      </AppText>
    </ControlRow>
  );
}

const styles = StyleSheet.create({ value: { width: VALUE_WIDTH, textAlign: 'right' } });
