import { HttpStatusCode } from 'axios';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { QueryState } from '@/components/QueryState';
import { PlaceEditor, usePlace } from '@/features/place-editor';
import { hasStatus } from '@/services/api-client';
import { NotFoundScreen } from './NotFoundScreen';

export function PlaceScreen(): ReactElement {
  const { placeId = '' } = useParams();
  const placeQuery = usePlace(placeId);
  if (hasStatus(placeQuery.error, HttpStatusCode.NotFound)) return <NotFoundScreen />;

  return (
    <QueryState query={placeQuery}>
      {(place) => <PlaceEditor key={place.id} place={place} />}
    </QueryState>
  );
}
