import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function AppearanceScreen(): ReactElement {
  return <Screen />;
}
