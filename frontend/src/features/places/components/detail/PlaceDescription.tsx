import type { CatalogPlace } from '@lookabout/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';

const COLLAPSED_LINE_COUNT = 4;
/** More than `COLLAPSED_LINE_COUNT` lines hold on the widest phone, so "More" always reveals text. */
const MIN_COLLAPSIBLE_LENGTH = 260;

export function PlaceDescription({ place }: { place: CatalogPlace }): ReactElement | null {
  const { t } = useTranslation();
  const { description, descriptionCredit } = place;
  const [isExpanded, setIsExpanded] = useState(false);
  if (description === '') return null;

  return (
    <View style={styles.description}>
      {isExpanded || description.length < MIN_COLLAPSIBLE_LENGTH ? (
        <AppText selectable>{description}</AppText>
      ) : (
        <Touchable onPress={() => setIsExpanded(true)}>
          <AppText numberOfLines={COLLAPSED_LINE_COUNT}>{description}</AppText>
          <AppText variant="bodyStrong" color="primary">
            {t('places.readMore')}
          </AppText>
        </Touchable>
      )}
      {descriptionCredit ? (
        <AppText variant="micro" color="textSecondary" selectable>
          {descriptionCredit}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ description: { gap: SPACING.xs } });
