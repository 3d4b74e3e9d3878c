import type { CatalogPlace } from '@lookabout/domain';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { BackButton } from '@/components/BackButton';
import { OfflinePill } from '@/components/OfflinePill';
import { ScreenStatusBar } from '@/components/ScreenStatusBar';
import { Scrim } from '@/components/Scrim';
import {
  CONTROL_HEIGHT,
  MAX_COMPACT_FONT_SCALE,
  SCREEN_MARGIN,
  SHAPE,
  SPACING,
} from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { PlaceGallery } from './PlaceGallery';
import { SkylineArtwork } from './SkylineArtwork';

const GALLERY_HEIGHT_RATIO = 0.33;
const ARTWORK_HEIGHT = 170;
const TOP_BAR_HEIGHT = CONTROL_HEIGHT + 2 * SPACING.sm;
const SCROLL_THROTTLE_MS = 32;

interface DetailLayoutProps extends PropsWithChildren {
  place: CatalogPlace;
  topActions: ReactNode;
  primaryAction: ReactNode;
}

/** A picture under floating buttons, which gain a solid bar once the picture has scrolled away. */
export function DetailLayout({
  place,
  topActions,
  primaryAction,
  children,
}: DetailLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [isBarSolid, setIsBarSolid] = useState(false);
  const hasImages = place.images.length > 0;
  const pictureHeight = hasImages
    ? Math.round(window.height * GALLERY_HEIGHT_RATIO)
    : insets.top + ARTWORK_HEIGHT;
  const barHeight = insets.top + TOP_BAR_HEIGHT;

  return (
    <View style={styles.screen}>
      <View
        style={[
          styles.topBar,
          { height: barHeight, paddingTop: insets.top },
          isBarSolid && styles.solidTopBar,
        ]}
      >
        <BackButton />
        <View style={styles.barTitle}>
          {isBarSolid ? (
            <AppText
              variant="bodyStrong"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              aria-hidden
            >
              {place.title}
            </AppText>
          ) : (
            <OfflinePill />
          )}
        </View>
        {topActions}
      </View>
      {!isBarSolid && <ScreenStatusBar style={hasImages ? 'light' : 'dark'} />}
      <ScrollView
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({ nativeEvent }) =>
          setIsBarSolid(nativeEvent.contentOffset.y > pictureHeight - barHeight)
        }
      >
        <View style={{ height: pictureHeight }}>
          {hasImages ? (
            <PlaceGallery place={place} height={pictureHeight} />
          ) : (
            <SkylineArtwork category={place.category} />
          )}
          {hasImages && <Scrim edge="top" height={barHeight} />}
        </View>
        <View style={styles.body}>{children}</View>
      </ScrollView>
      <View style={[styles.bottomBar, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
        {primaryAction}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  topBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    borderBottomWidth: SHAPE.borderWidth,
    borderColor: 'transparent',
    pointerEvents: 'box-none',
  },
  solidTopBar: {
    backgroundColor: colors.background,
    borderColor: colors.border,
    pointerEvents: 'auto',
  },
  barTitle: { flex: 1, alignItems: 'flex-start', paddingLeft: SPACING.xs, pointerEvents: 'none' },
  body: { gap: SPACING.lg, padding: SCREEN_MARGIN, paddingBottom: SPACING.xl },
  bottomBar: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: SHAPE.borderWidth,
  },
}));
