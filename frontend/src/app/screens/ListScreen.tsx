import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function ListScreen(): ReactElement {
  return <Screen />;
}
