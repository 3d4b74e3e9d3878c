import type { ReactElement } from 'react';
import { PlaceEditor } from '@/features/place-editor';

export function NewPlaceScreen(): ReactElement {
  return <PlaceEditor place={null} />;
}
