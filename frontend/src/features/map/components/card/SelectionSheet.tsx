import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Touchable } from '@/components/Touchable';
import { MOTION_DURATION_MS, SCREEN_MARGIN, SHAPE, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { useRetainedValue } from '../../hooks/use-retained-value';
import type { MapSelection } from '../../types';
import { DroppedPinCard } from './DroppedPinCard';
import { PlaceCard } from './PlaceCard';

const CLOSED_INDEX = -1;
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };
/** A press that slips by less than this still reaches its button. */
const DRAG_THRESHOLDS: [number, number] = [-SPACING.sm, SPACING.sm];

interface SelectionSheetProps {
  /** Null closes the sheet. */
  selection: MapSelection | null;
  onChangeHeight: (height: number) => void;
  onClose: () => void;
}

export function SelectionSheet({
  selection,
  onChangeHeight,
  onClose,
}: SelectionSheetProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const sheetIndex = useSharedValue(CLOSED_INDEX);
  const sheetRef = useRef<BottomSheet>(null);
  const shownSelection = useRetainedValue(selection, MOTION_DURATION_MS);
  const hasSelection = selection !== null;

  useEffect(() => {
    if (hasSelection) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [hasSelection]);

  // The library calls its `onClose` only after an animation, and not for a drag all the way down.
  useAnimatedReaction(
    () => sheetIndex.get() > CLOSED_INDEX,
    (isOpen, wasOpen) => {
      if (wasOpen && !isOpen) scheduleOnRN(onClose);
    },
  );

  if (!shownSelection) return null;
  const { place, coordinate } = shownSelection;
  // The library's own parts have English labels, and hide the buttons from VoiceOver.
  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      backgroundComponent={null}
      handleComponent={null}
      animationConfigs={ANIMATION_CONFIG}
      activeOffsetY={DRAG_THRESHOLDS}
      enableOverDrag={false}
      enablePanDownToClose
      animatedIndex={sheetIndex}
    >
      <BottomSheetView>
        <View
          aria-hidden={!hasSelection}
          onLayout={({ nativeEvent }) => onChangeHeight(nativeEvent.layout.height)}
          onAccessibilityEscape={onClose}
          style={styles.sheet}
        >
          <Touchable
            aria-label={t('map.closeCard')}
            hitSlop={SPACING.md}
            onPress={onClose}
            style={styles.handle}
          >
            <View style={styles.handleBar} />
          </Touchable>
          <View aria-live="polite" style={styles.content}>
            {place ? <PlaceCard place={place} /> : <DroppedPinCard coordinate={coordinate} />}
          </View>
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: SHAPE.borderWidth,
    borderTopLeftRadius: SPACING.lg,
    borderTopRightRadius: SPACING.lg,
  },
  handle: { alignItems: 'center', paddingVertical: SPACING.sm },
  handleBar: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.border },
  content: { gap: SPACING.md, padding: SCREEN_MARGIN, paddingTop: SPACING.xs / 2 },
}));
