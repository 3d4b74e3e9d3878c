import { CATEGORY_COLORS } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { useStorageUsage } from '../hooks/use-storage-usage';
import { formatByteSize } from '../services/byte-size';

const STORAGE_KINDS = ['places', 'map', 'photos'] as const;
const BAR_HEIGHT = 10;
const SEGMENT_GAP = 2;
const SEGMENT_RADIUS = 2;
const SWATCH_SIZE = 8;

export function StorageBar(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const usage = useStorageUsage();
  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        {STORAGE_KINDS.filter((kind) => usage[kind] > 0).map((kind) => (
          <View key={kind} style={[styles.segment, styles[kind], { flexGrow: usage[kind] }]} />
        ))}
      </View>
      <View accessible style={styles.legend}>
        {STORAGE_KINDS.map((kind) => (
          <View key={kind} style={styles.legendItem}>
            <View style={[styles.swatch, styles[kind]]} />
            <AppText variant="caption" color="textSecondary">
              {t(`sync.usage.${kind}`, { size: formatByteSize(usage[kind], t) })}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: SPACING.sm },
  bar: { height: BAR_HEIGHT, flexDirection: 'row', gap: SEGMENT_GAP },
  segment: { width: SWATCH_SIZE, borderRadius: SEGMENT_RADIUS },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: SEGMENT_RADIUS },
  places: { backgroundColor: colors.primary },
  map: { backgroundColor: CATEGORY_COLORS.trade },
  photos: { backgroundColor: CATEGORY_COLORS.food },
}));
