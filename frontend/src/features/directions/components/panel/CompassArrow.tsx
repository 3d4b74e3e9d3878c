import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { SHAPE } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { useIsSmallScreen } from '../../hooks/use-is-small-screen';
import { describeBearing } from '../../services/describe-progress';

const DIAL_SIZES = { regular: 84, small: 68 };
const ARROW_VIEW_BOX = '-40 -40 80 80';
const ARROW_PATH = 'M0 -24L17 19L0 10L-17 19Z';

interface CompassArrowProps {
  bearingDeg: number;
  /** While it is null, as without a compass, north is at the top as on the map. */
  headingDeg: DerivedValue<number | null>;
}

function RotatedLayer({
  bearingDeg,
  headingDeg,
  children,
}: PropsWithChildren<CompassArrowProps>): ReactElement {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${bearingDeg - (headingDeg.get() ?? 0)}deg` }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>{children}</Animated.View>;
}

function Arrow({ color, ...rotation }: CompassArrowProps & { color: string }): ReactElement {
  return (
    <RotatedLayer {...rotation}>
      <Svg width="100%" height="100%" viewBox={ARROW_VIEW_BOX}>
        <Path d={ARROW_PATH} fill={color} />
      </Svg>
    </RotatedLayer>
  );
}

/** A dial whose arrow points at `bearingDeg` as the phone turns. */
export function CompassArrow(props: CompassArrowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const size = useIsSmallScreen() ? DIAL_SIZES.small : DIAL_SIZES.regular;
  return (
    <View
      accessible
      role="img"
      aria-label={describeBearing(props.bearingDeg, t)}
      style={[styles.dial, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <RotatedLayer {...props} bearingDeg={0}>
        <AppText
          variant="microStrong"
          color="textSecondary"
          allowFontScaling={false}
          style={styles.northLabel}
        >
          {t('camera.compass.north')}
        </AppText>
      </RotatedLayer>
      <View style={[StyleSheet.absoluteFill, styles.shadow]}>
        <Arrow {...props} color={colors.emphasisShadow} />
      </View>
      <Arrow {...props} color={colors.primary} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  dial: {
    borderWidth: SHAPE.borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  northLabel: { textAlign: 'center' },
  shadow: { transform: [{ translateX: SHAPE.borderWidth }, { translateY: SHAPE.shadowOffset }] },
}));
