import { computeAngleDifference } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { FIELD_OF_VIEW_DEG, HintCard, usePoseSelector, type SharedPose } from '@/features/camera';

const MIN_BEHIND_ANGLE_DEG = 135;

const APPEARANCES = {
  left: { icon: 'chevron-double-left', side: 'left' },
  right: { icon: 'chevron-double-right', side: 'right' },
  behind: { icon: 'arrow-u-down-left-bold' },
} as const;

/** Null while `bearingDeg` is in the field of view. */
function getTurnDirection(headingDeg: number, bearingDeg: number): keyof typeof APPEARANCES | null {
  const angleDeg = computeAngleDifference(headingDeg, bearingDeg);
  if (Math.abs(angleDeg) <= FIELD_OF_VIEW_DEG / 2) return null;
  if (Math.abs(angleDeg) >= MIN_BEHIND_ANGLE_DEG) return 'behind';
  return angleDeg < 0 ? 'left' : 'right';
}

/** Says which way to turn until the camera faces `bearingDeg`. */
export function TurnHint({
  bearingDeg,
  pose,
}: {
  bearingDeg: number;
  pose: SharedPose;
}): ReactElement | null {
  const { t } = useTranslation();
  const direction = usePoseSelector(
    pose,
    (value) => value && getTurnDirection(value.headingDeg, bearingDeg),
  );
  if (!direction) return null;
  return (
    <View style={styles.belowMarker}>
      <HintCard
        {...APPEARANCES[direction]}
        title={t(`directions.guidance.${direction}`)}
        message={t('directions.guidance.message')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  belowMarker: { marginTop: 'auto', marginBottom: SPACING.md, pointerEvents: 'box-none' },
});
