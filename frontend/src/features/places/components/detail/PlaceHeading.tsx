import type { CatalogPlace } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ICON_SIZES, MAX_COMPACT_FONT_SCALE, SPACING } from '@/constants/theme';
import { ApproximatePositionPill } from '@/features/location';
import { CategoryIcon } from '../CategoryIcon';
import { OpenBadge } from '../OpenBadge';
import { PlaceCaption } from '../PlaceCaption';

export function PlaceHeading({ place }: { place: CatalogPlace }): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.captionLine}>
        <CategoryIcon category={place.category} size={ICON_SIZES.medium} />
        <PlaceCaption place={place} />
        <ApproximatePositionPill />
      </View>
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        selectable
      >
        {place.title}
      </AppText>
      <OpenBadge schedule={place} isWide />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  captionLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
