import type { ReactElement } from 'react';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { ICON_SIZES } from '@/constants/theme';
import { updateSimulator, useSimulator } from '../store';

interface CapabilityChipProps {
  label: string;
  field: 'hasLocationServices' | 'hasCompass' | 'hasCamera' | 'hasScreenReader';
}

export function CapabilityChip({ label, field }: CapabilityChipProps): ReactElement {
  const isEnabled = useSimulator((state) => state[field]);
  return (
    <Chip
      label={label}
      icon={
        <Icon
          name={isEnabled ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={ICON_SIZES.small}
          color={isEnabled ? 'onPrimary' : 'textSecondary'}
        />
      }
      isSelected={isEnabled}
      onPress={() => updateSimulator({ [field]: !isEnabled })}
    />
  );
}
