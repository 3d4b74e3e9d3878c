import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { MAX_COMPACT_FONT_SCALE, SPACING } from '@/constants/theme';
import { FavouriteButton } from '@/features/favourites';
import { OpenBadge, PlaceCaption, PlaceThumbnail, type CatalogPlace } from '@/features/places';
import { useAppNavigation } from '@/hooks/use-app-navigation';

const THUMBNAIL_SIZE = 76;

export function PlaceCard({ place }: { place: CatalogPlace }): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  return (
    <>
      <Touchable
        accessibilityHint={t('map.opensDetails')}
        onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
        style={styles.row}
      >
        <PlaceThumbnail place={place} size={THUMBNAIL_SIZE} />
        <View style={styles.texts}>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {place.title}
          </AppText>
          <PlaceCaption place={place} />
          <OpenBadge schedule={place} />
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </Touchable>
      <View style={styles.row}>
        <Button
          icon="walk"
          label={t('common.directions')}
          onPress={() => navigation.navigate('Directions', { placeId: place.id })}
          style={styles.directionsButton}
        />
        <FavouriteButton place={place} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
  directionsButton: { flex: 1 },
});
