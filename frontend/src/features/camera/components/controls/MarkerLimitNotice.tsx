import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/Touchable';
import { CONTROL_HEIGHT, createCardStyle, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { MAX_MARKER_COUNT } from '../../constants';
import { OverlayText } from '../OverlayText';

interface MarkerLimitNoticeProps {
  inViewCount: number;
  onShowSights: (() => void) | null;
}

export function MarkerLimitNotice({
  inViewCount,
  onShowSights,
}: MarkerLimitNoticeProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  if (inViewCount <= MAX_MARKER_COUNT) return null;

  const summary = (
    <OverlayText variant="microStrong">
      {t('camera.nearestOf', { markerCount: MAX_MARKER_COUNT, inViewCount })}
    </OverlayText>
  );
  if (!onShowSights) return <View style={[styles.notice, styles.textOnly]}>{summary}</View>;
  return (
    <Touchable onPress={onShowSights} style={[styles.notice, styles.button]}>
      {summary}
      <OverlayText variant="microStrong" color="primary">
        {t('camera.showSights')}
      </OverlayText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: { ...createCardStyle(colors), alignItems: 'center', paddingHorizontal: SPACING.md },
  textOnly: { paddingVertical: SPACING.xs },
  button: { height: CONTROL_HEIGHT, justifyContent: 'center' },
}));
