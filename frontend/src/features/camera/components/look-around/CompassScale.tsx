import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { MIN_TOUCH_SIZE, SHAPE } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { COMPASS_POINTS } from '../../constants';
import { GROUP_TOP_OFFSET } from '../../services/overlay-geometry';

export const COMPASS_SCALE_HEIGHT = 22;
const TICK_HEIGHT = 8;
const TICK_TOP = (COMPASS_SCALE_HEIGHT - TICK_HEIGHT) / 2;
const TICK_OFFSETS_DEG = [-20, -15, -10, -5, 5, 10, 15, 20];

interface CompassScaleProps {
  compassPoint: (typeof COMPASS_POINTS)[number];
  width: number;
  pointsPerDegree: number;
}

/** One compass point with the ticks on each side of it, below the group markers. */
export function CompassScale({
  compassPoint,
  width,
  pointsPerDegree,
}: CompassScaleProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const ticksPath = TICK_OFFSETS_DEG.map(
    (offsetDeg) => `M${width / 2 + offsetDeg * pointsPerDegree} ${TICK_TOP}v${TICK_HEIGHT}`,
  ).join('');

  return (
    <View style={[styles.scale, { width }]}>
      <Svg width={width} height={COMPASS_SCALE_HEIGHT} style={StyleSheet.absoluteFill}>
        <Path d={ticksPath} stroke={colors.textSecondary} strokeWidth={SHAPE.borderWidth} />
      </Svg>
      <AppText
        variant="bodyStrong"
        color={compassPoint === 'north' ? 'error' : 'primary'}
        allowFontScaling={false}
      >
        {t(`camera.compass.${compassPoint}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    height: COMPASS_SCALE_HEIGHT,
    marginTop: GROUP_TOP_OFFSET + MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
