import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { DESTRUCTIVE_COLORS, MAX_COMPACT_FONT_SCALE, SPACING } from '@/constants/theme';
import { PlaceRow, useDistanceLabel } from '@/features/places';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRemoveFavourite } from '../hooks/use-remove-favourite';
import type { SavedPlace } from '../hooks/use-saved-places';
import { NoteText } from './NoteText';

export function FavouriteRow({ favourite, place }: SavedPlace): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const distanceLabel = useDistanceLabel(place);
  const removeFavourite = useRemoveFavourite();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);

  const removeRow = (): void => {
    swipeableRef.current?.close();
    removeFavourite(favourite, place.title);
  };
  // A press on a swiped row belongs to the swipe, or closes the row.
  const openPlace = (): void => {
    if (!isSwipedRef.current) navigation.navigate('PlaceDetail', { placeId: place.id });
  };
  const renderRemoveButton = (): ReactElement => (
    <Touchable aria-hidden onPress={removeRow} style={styles.removeButton}>
      <Icon name="trash-can-outline" style={styles.removeContent} />
      <AppText
        variant="microStrong"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.removeContent}
      >
        {t('favourites.remove')}
      </AppText>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderRemoveButton}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        isSwipedRef.current = true;
      }}
      onSwipeableClose={() => {
        isSwipedRef.current = false;
      }}
      childrenContainerStyle={styles.row}
    >
      <PlaceRow
        place={place}
        distanceLabel={distanceLabel}
        onPress={openPlace}
        accessibilityActions={[{ name: 'remove', label: t('favourites.remove') }]}
        onAccessibilityAction={removeRow}
      >
        {favourite.note && <NoteText text={favourite.note.text} />}
      </PlaceRow>
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { backgroundColor: colors.surface },
  removeButton: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: DESTRUCTIVE_COLORS.background,
  },
  removeContent: { color: DESTRUCTIVE_COLORS.text },
}));
