import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { DottedRule } from '@/components/DottedRule';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE } from '@/constants/theme';
import { ZOOMS } from '../constants';

interface ZoomButtonsProps {
  zoom: number;
  maxZoom: number;
  onChangeZoom: (zoom: number) => void;
}

/** Steps between whole zoom levels, at which the tiles are sharpest. */
export function ZoomButtons({ zoom, maxZoom, onChangeZoom }: ZoomButtonsProps): ReactElement {
  const { t } = useTranslation();
  const level = Math.round(zoom);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('map.zoomIn')}
        disabled={level >= maxZoom}
        onPress={() => onChangeZoom(level + 1)}
        style={styles.button}
      >
        <Icon name="plus" />
      </Touchable>
      <DottedRule />
      <Touchable
        aria-label={t('map.zoomOut')}
        disabled={level <= ZOOMS.min}
        onPress={() => onChangeZoom(level - 1)}
        style={styles.button}
      >
        <Icon name="minus" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: CONTROL_HEIGHT },
  button: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
