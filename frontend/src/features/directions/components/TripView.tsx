import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { StackHeader } from '@/components/StackHeader';
import { CameraGate } from '@/features/camera';
import type { CatalogPlace } from '@/features/places';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTrip } from '../hooks/use-trip';
import { useTripEffects } from '../hooks/use-trip-effects';
import { GuidanceOverlay } from './guidance/GuidanceOverlay';
import { TripMap } from './TripMap';

/** One trip to `place`, on the map or in the camera view. A new coordinate needs a new `key`. */
export function TripView({ place }: { place: CatalogPlace }): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const trip = useTrip(place);
  const [isCameraSelected, setIsCameraSelected] = useState(false);
  const { phase } = trip.status;
  const isCameraShown = isCameraSelected && phase !== 'noPosition' && phase !== 'farFromTown';
  const showMap = (): void => setIsCameraSelected(false);

  useTripEffects(trip);
  // A back button leaves the camera view; any other navigation ends the trip.
  usePreventRemove(isCameraShown, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') showMap();
    else navigation.dispatch(action);
  });

  if (!isCameraShown) return <TripMap trip={trip} onShowCamera={() => setIsCameraSelected(true)} />;
  return (
    <CameraGate
      fallbackHeader={<StackHeader title={t('directions.cameraView')} />}
      unsupportedActions={<Button icon="map" label={t('directions.mapView')} onPress={showMap} />}
    >
      <GuidanceOverlay trip={trip} onShowMap={showMap} />
    </CameraGate>
  );
}
