import { FONT_SIZES } from '@lookabout/domain';
import { useState, type ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { FONTS, SHAPE, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { SimulatorState } from '../state';
import { updateSimulator } from '../store';
import { ControlRow } from './ControlRow';

interface InputControlProps {
  label: string;
  type: 'text' | 'datetime-local';
  value: string;
  /** Returns null for invalid `text`. */
  parseText: (text: string) => Partial<SimulatorState> | null;
  initialState: Partial<SimulatorState>;
}

export function InputControl({
  label,
  type,
  value,
  parseText,
  initialState,
}: InputControlProps): ReactElement {
  const { name, colors } = useTheme();
  const [draft, setDraft] = useState<string | null>(null);
  const isInvalid = draft !== null && parseText(draft) === null;
  const changeText = (text: string): void => {
    setDraft(text);
    updateSimulator(parseText(text) ?? {});
  };

  return (
    <ControlRow label={label}>
      <input
        type={type}
        aria-label={label}
        aria-invalid={isInvalid}
        value={draft ?? value}
        onChange={({ target }) => changeText(target.value)}
        onBlur={() => setDraft(null)}
        style={{
          flex: 1,
          minWidth: 0,
          height: SPACING.xxl,
          padding: `0 ${SPACING.sm}px`,
          border: `${SHAPE.borderWidth}px solid ${isInvalid ? colors.error : colors.border}`,
          borderRadius: SHAPE.radius,
          background: colors.surface,
          color: colors.text,
          colorScheme: name,
          font: `${FONT_SIZES.caption}px ${FONTS.medium}`,
        }}
      />
      <Touchable aria-label={`Reset ${label}`} onPress={() => updateSimulator(initialState)}>
        <Icon name="restore" />
      </Touchable>
    </ControlRow>
  );
}
