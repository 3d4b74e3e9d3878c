import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function NoteEditorScreen(): ReactElement {
  return <Screen />;
}
