import type { ReactElement } from 'react';
import type { ScreenProps } from '@/constants/navigation';
import { TripView } from '@/features/directions';
import { RemovedPlaceState, usePlace } from '@/features/places';

export function DirectionsScreen({ route }: ScreenProps<'Directions'>): ReactElement {
  const place = usePlace(route.params.placeId);
  if (!place) return <RemovedPlaceState />;
  return <TripView key={`${place.id} ${place.lat} ${place.lon}`} place={place} />;
}
