import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { SPACING } from '@/constants/theme';
import { useLocationAction, useLocationStatus } from '@/features/location';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Trip } from '../../types';
import { FollowStreetsSwitch } from './FollowStreetsSwitch';
import { StepFreeToggle } from './StepFreeToggle';

/** The button that changes between map and camera. */
export type ViewAction = Pick<ComponentProps<typeof Button>, 'icon' | 'label' | 'onPress'>;

function LocationButton(): ReactElement | null {
  const { t } = useTranslation();
  const status = useLocationStatus();
  const { onPress } = useLocationAction();
  if (status === 'waiting') return null;
  return status === 'notAsked' ? (
    <Button icon="crosshairs-gps" label={t('directions.location.turnOn')} onPress={onPress} />
  ) : (
    <Button icon="cog-outline" label={t('common.openSettings')} onPress={onPress} />
  );
}

export function TripActions({
  trip,
  viewAction,
}: {
  trip: Trip;
  viewAction: ViewAction;
}): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const { id: placeId, lat, lon } = trip.place;
  switch (trip.status.phase) {
    case 'noPosition':
      return <LocationButton />;
    case 'farFromTown':
      return (
        <Button
          icon="panorama-variant-outline"
          label={t('directions.far.action')}
          onPress={() => navigation.navigate('LookAround', { origin: { lat, lon }, placeId })}
        />
      );
    case 'arrived':
      return (
        <Button
          icon="information-outline"
          label={t('directions.showPlace')}
          onPress={() => navigation.popTo('PlaceDetail', { placeId })}
        />
      );
    default:
      return (
        <>
          {trip.isServerUnavailable && <FollowStreetsSwitch />}
          <View style={styles.row}>
            <Button {...viewAction} style={styles.viewButton} />
            <StepFreeToggle />
          </View>
        </>
      );
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  viewButton: { flexGrow: 1 },
});
