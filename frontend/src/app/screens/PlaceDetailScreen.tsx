import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function PlaceDetailScreen(): ReactElement {
  return <Screen />;
}
