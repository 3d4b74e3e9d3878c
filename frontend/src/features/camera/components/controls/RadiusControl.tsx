import { formatDistance } from '@lookabout/domain';
import Slider from '@react-native-community/slider';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '@/features/settings';
import { MAX_MARKER_COUNT, RADIUS_STEP_M } from '../../constants';
import { OverlayText } from '../OverlayText';

interface RadiusControlProps {
  radiusM: number;
  inViewCount: number;
  onChange: (radiusM: number) => void;
}

export const RadiusControl = memo(function RadiusControl({
  radiusM,
  inViewCount,
  onChange,
}: RadiusControlProps): ReactElement {
  const { colors } = useTheme();
  const { t, i18n } = useTranslation();
  const distance = formatDistance(radiusM, i18n.language);
  // Above the limit, `MarkerLimitNotice` shows the count.
  const hasCount = inViewCount > 0 && inViewCount <= MAX_MARKER_COUNT;
  return (
    <View style={styles.control}>
      <View style={styles.line}>
        <OverlayText variant="bodyStrong">{t('camera.within', { distance })}</OverlayText>
        {hasCount && (
          <OverlayText
            variant="micro"
            color="textSecondary"
            adjustsFontSizeToFit
            style={styles.count}
          >
            {t('camera.inView', { inViewCount })}
          </OverlayText>
        )}
      </View>
      <Slider
        accessibilityLabel={t('camera.radius')}
        accessibilityValue={{ text: distance }}
        value={radiusM}
        minimumValue={MIN_RADIUS_M}
        maximumValue={MAX_RADIUS_M}
        step={RADIUS_STEP_M}
        // The native sliders report floating-point values, and the stored radius is an integer.
        onValueChange={(value) => onChange(Math.round(value))}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.textSecondary}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <View style={styles.line} aria-hidden>
        {[MIN_RADIUS_M, MAX_RADIUS_M].map((limitM) => (
          <OverlayText key={limitM} variant="micro" color="textSecondary">
            {formatDistance(limitM, i18n.language)}
          </OverlayText>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  control: { flex: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'none',
  },
  count: { flex: 1, textAlign: 'right' },
  slider: { height: MIN_TOUCH_SIZE, marginVertical: -SPACING.xs },
});
