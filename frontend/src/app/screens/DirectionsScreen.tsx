import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function DirectionsScreen(): ReactElement {
  return <Screen />;
}
