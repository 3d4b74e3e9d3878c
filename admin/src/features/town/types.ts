import type { TownSettings } from '@lookabout/domain';

export interface TownFormProps<Town = TownSettings> {
  town: Town;
  submitLabel: string;
  onSaved: () => void;
}
