import type { ReactElement } from 'react';
import { StackScreen } from '@/components/StackScreen';
import type { ScreenProps } from '@/constants/navigation';
import { NoteForm } from '@/features/favourites';
import { RemovedPlaceState, usePlace } from '@/features/places';

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>): ReactElement {
  const place = usePlace(route.params.placeId);
  if (!place) return <RemovedPlaceState />;
  return (
    <StackScreen title={place.title}>
      <NoteForm placeId={place.id} />
    </StackScreen>
  );
}
