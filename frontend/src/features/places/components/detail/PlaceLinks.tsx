import type { CatalogPlace } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function PlaceLinks({ place }: { place: CatalogPlace }): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const { id: placeId, lat, lon } = place;
  return (
    <RowGroup>
      <Row
        icon="map-outline"
        label={t('places.showOnMap')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Map', params: { placeId } })}
      />
      <Row
        icon="panorama-variant-outline"
        label={t('places.lookAround')}
        onPress={() => navigation.push('LookAround', { origin: { lat, lon }, placeId })}
      />
      <Row
        icon="flag-outline"
        label={t('places.report')}
        onPress={() => navigation.navigate('Contact', { placeId })}
      />
    </RowGroup>
  );
}
