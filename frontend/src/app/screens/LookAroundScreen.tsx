import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function LookAroundScreen(): ReactElement {
  return <Screen />;
}
