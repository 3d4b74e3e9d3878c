import type { ReactElement } from 'react';
import { Chip } from '@/components/Chip';
import { updateSimulator, useSimulator } from '../store';

interface CapabilityChipProps {
  label: string;
  field: 'hasLocationServices' | 'hasCompass' | 'hasCamera';
}

export function CapabilityChip({ label, field }: CapabilityChipProps): ReactElement {
  const isEnabled = useSimulator((state) => state[field]);
  return (
    <Chip
      label={label}
      isSelected={isEnabled}
      onPress={() => updateSimulator({ [field]: !isEnabled })}
    />
  );
}
