import type { ReactElement } from 'react';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { TownSections, useTown } from '@/features/town';

export function TownScreen(): ReactElement {
  const townQuery = useTown();
  return (
    <Screen title="Town">
      <QueryState query={townQuery}>{(town) => <TownSections town={town} />}</QueryState>
    </Screen>
  );
}
