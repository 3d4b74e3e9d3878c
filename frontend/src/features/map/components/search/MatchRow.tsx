import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { CONTROL_HEIGHT, MAX_COMPACT_FONT_SCALE, SPACING } from '@/constants/theme';
import { CategoryIcon, useDistanceLabel, type CatalogPlace } from '@/features/places';

const ICON_SIZE = 28;
const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

export function MatchRow({
  place,
  onPress,
}: {
  place: CatalogPlace;
  onPress: () => void;
}): ReactElement {
  const distanceLabel = useDistanceLabel(place);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <CategoryIcon category={place.category} size={ICON_SIZE} />
      <View style={styles.texts}>
        <AppText {...SINGLE_LINE} variant="smallStrong">
          {place.title}
        </AppText>
        <AppText {...SINGLE_LINE} variant="micro" color="textSecondary">
          {[place.category.name, place.street].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <AppText {...SINGLE_LINE} variant="smallStrong" color="primary">
        {distanceLabel}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  texts: { flex: 1 },
});
