import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function FirstLaunchScreen(): ReactElement {
  return <Screen />;
}
