import type { CatalogPlace } from '@lookabout/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { MAX_COMPACT_FONT_SCALE, SPACING } from '@/constants/theme';
import { useCatalog } from '../catalog-context';
import { OpenBadge } from './OpenBadge';
import { PlaceThumbnail } from './PlaceThumbnail';

const THUMBNAIL_SIZE = 60;

interface PlaceRowProps extends PropsWithChildren<Omit<TouchableProps, 'children'>> {
  place: CatalogPlace;
  distanceLabel: string | null;
}

/** `children` appear below the summary, inside the same button. */
export function PlaceRow({
  place,
  distanceLabel,
  children,
  ...touchableProps
}: PlaceRowProps): ReactElement {
  // The title of an unnamed place already is its category's name.
  const rootCategory = useCatalog().categoryTree.nodesById.get(place.category.pathIds[0]);
  const isTextLarge = useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
  return (
    <Touchable {...touchableProps} style={styles.row}>
      <View style={styles.summary}>
        <PlaceThumbnail place={place} size={THUMBNAIL_SIZE} />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <AppText
              variant="bodyStrong"
              numberOfLines={2}
              style={isTextLarge ? styles.fullWidthTitle : styles.title}
            >
              {place.title}
            </AppText>
            {distanceLabel !== null && (
              <AppText
                variant="smallStrong"
                color="primary"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {distanceLabel}
              </AppText>
            )}
          </View>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {place.name ? place.category.name : place.street || rootCategory?.name}
          </AppText>
          <OpenBadge schedule={place} />
        </View>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.md - 2 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  title: { flex: 1 },
  fullWidthTitle: { width: '100%' },
});
