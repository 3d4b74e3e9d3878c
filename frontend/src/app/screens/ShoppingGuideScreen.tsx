import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function ShoppingGuideScreen(): ReactElement {
  return <Screen />;
}
