import type { CatalogPlace, PlaceImage } from '@lookabout/domain';
import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { AppText } from '@/components/AppText';
import { Scrim } from '@/components/Scrim';
import {
  createTextShadow,
  MAX_COMPACT_FONT_SCALE,
  MOTION_DURATION_MS,
  OVERLAY_COLORS,
  SCREEN_MARGIN,
  SPACING,
} from '@/constants/theme';
import { useImageUri } from '@/features/content';
import { SkylineArtwork } from './SkylineArtwork';

const CAPTION_SCRIM_HEIGHT = 110;
const SWIPE_THRESHOLD = 10;
const RENDERED_SLIDE_COUNT = 3;
const SNAP_ANIMATION = { type: 'timing', duration: MOTION_DURATION_MS } as const;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Leaves vertical drags to the surrounding scroll view. */
function configureSwipe(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

function GallerySlide({ place, image }: { place: CatalogPlace; image: PlaceImage }): ReactElement {
  const uri = useImageUri(image, 'display');
  const thumbnailUri = useImageUri(image, 'thumbnail');
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const shownUri = uri === failedUri ? thumbnailUri : uri;
  if (!shownUri) return <SkylineArtwork category={place.category} />;
  return (
    <Image
      source={{ uri: shownUri }}
      placeholder={thumbnailUri ? { uri: thumbnailUri } : null}
      placeholderContentFit="cover"
      onError={() => setFailedUri(uri)}
      style={styles.image}
    />
  );
}

export function PlaceGallery({
  place,
  height,
}: {
  place: CatalogPlace;
  height: number;
}): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const carouselRef = useRef<CarouselRef>(null);
  const [imageIndex, setImageIndex] = useState(0);
  const { images } = place;
  // A sync can remove the image that is being shown.
  const imageNumber = Math.min(imageIndex + 1, images.length);
  const { caption, credit } = images[imageNumber - 1];

  const stepImage = ({ nativeEvent }: AccessibilityActionEvent): void => {
    if (nativeEvent.actionName === 'increment') carouselRef.current?.next();
    else carouselRef.current?.prev();
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('places.photos')}
      aria-valuetext={[
        t('places.photoPosition', { imageNumber, imageCount: images.length }),
        caption,
        credit,
      ]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={stepImage}
    >
      <Carousel
        ref={carouselRef}
        data={images}
        keyExtractor={(image) => image.id}
        renderItem={({ item }) => <GallerySlide place={place} image={item} />}
        scrollEnabled={images.length > 1}
        loop={false}
        renderWindowSize={RENDERED_SLIDE_COUNT}
        animation={SNAP_ANIMATION}
        onConfigurePanGesture={configureSwipe}
        onSnapToItem={setImageIndex}
        style={{ width, height }}
      />
      <Scrim edge="bottom" height={CAPTION_SCRIM_HEIGHT} />
      <View style={styles.footer}>
        <View style={styles.captions}>
          {caption ? (
            <AppText
              variant="captionStrong"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.text}
            >
              {caption}
            </AppText>
          ) : null}
          {credit ? (
            <AppText
              variant="micro"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.text}
            >
              {credit}
            </AppText>
          ) : null}
        </View>
        {images.length > 1 && (
          <AppText
            variant="microStrong"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.text}
          >{`${imageNumber} / ${images.length}`}</AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  footer: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.md,
    pointerEvents: 'none',
  },
  captions: { flex: 1 },
  text: { ...createTextShadow(OVERLAY_COLORS.scrim, 1), color: OVERLAY_COLORS.text },
});
