import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { applyOpacity, SHAPE, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';

const BACKGROUND_OPACITY = 0.9;

export function MapAttribution(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="contentinfo" style={styles.label}>
      <AppText variant="micro" color="textSecondary" allowFontScaling={false} style={styles.text}>
        {t('settings.about.osmCredit')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  label: {
    paddingHorizontal: SPACING.xs,
    borderRadius: SHAPE.smallRadius,
    backgroundColor: applyOpacity(colors.background, BACKGROUND_OPACITY),
  },
  text: { fontSize: 11 },
}));
