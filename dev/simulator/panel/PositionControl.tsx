import { coordinateSchema } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { INITIAL_SIMULATOR_STATE, type SimulatorState } from '../state';
import { useSimulator } from '../store';
import { InputControl } from './InputControl';

const DECIMAL_COUNT = 5;

function parsePosition(text: string): Partial<SimulatorState> | null {
  const [lat, lon] = text.split(',').map(parseFloat);
  const position = coordinateSchema.safeParse({ lat, lon }).data;
  return position ? { position } : null;
}

export function PositionControl(): ReactElement {
  const { lat, lon } = useSimulator((state) => state.position);
  return (
    <InputControl
      label="Position"
      type="text"
      value={`${lat.toFixed(DECIMAL_COUNT)}, ${lon.toFixed(DECIMAL_COUNT)}`}
      parseText={parsePosition}
      initialState={{ position: INITIAL_SIMULATOR_STATE.position, movement: 'none' }}
    />
  );
}
