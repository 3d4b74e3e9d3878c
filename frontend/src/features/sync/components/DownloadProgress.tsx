import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { MAX_COMPACT_FONT_SCALE, SPACING } from '@/constants/theme';
import { SegmentedProgressBar } from './SegmentedProgressBar';

interface DownloadProgressProps {
  percent: number;
  style: StyleProp<ViewStyle>;
}

export function DownloadProgress({ percent, style }: DownloadProgressProps): ReactElement {
  const { t } = useTranslation();
  const label = t('sync.downloads.downloading');
  return (
    <Card style={[styles.card, style]}>
      <AppText variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t('sync.progress', { label, percent })}
      </AppText>
      <SegmentedProgressBar label={label} percent={percent} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
