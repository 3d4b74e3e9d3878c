import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function ContactScreen(): ReactElement {
  return <Screen />;
}
