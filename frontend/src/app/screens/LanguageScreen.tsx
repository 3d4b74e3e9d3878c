import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function LanguageScreen(): ReactElement {
  return <Screen />;
}
