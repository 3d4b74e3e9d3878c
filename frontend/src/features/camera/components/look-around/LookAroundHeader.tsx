import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '@/components/BackButton';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { OfflinePill } from '@/components/OfflinePill';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { CategoryChip, useCatalog, usePlace } from '@/features/places';
import { OverlayText } from '../OverlayText';

interface LookAroundHeaderProps {
  placeId: string | undefined;
  /** Null for all categories. */
  categoryId: string | null;
  onCategoryChange: (categoryId: string | null) => void;
}

export function LookAroundHeader({
  placeId,
  categoryId,
  onCategoryChange,
}: LookAroundHeaderProps): ReactElement {
  const { t } = useTranslation();
  const place = usePlace(placeId);
  const { roots } = useCatalog().categoryTree;
  return (
    <>
      <View style={styles.titleRow}>
        <BackButton />
        <View style={styles.texts}>
          <OverlayText role="heading" variant="heading">
            {place?.title ?? t('camera.lookAround.title')}
          </OverlayText>
          <OverlayText variant="caption" color="textSecondary">
            {t('camera.lookAround.hint')}
          </OverlayText>
        </View>
        <OfflinePill />
      </View>
      <ChipRow>
        <Chip
          label={t('places.all')}
          isSelected={categoryId === null}
          onPress={() => onCategoryChange(null)}
        />
        {roots.map((category) => (
          <CategoryChip
            key={category.id}
            category={category}
            isSelected={category.id === categoryId}
            onPress={() => onCategoryChange(category.id === categoryId ? null : category.id)}
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
