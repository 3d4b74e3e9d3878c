import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type LayoutRectangle } from 'react-native';
import { clamp, useReducedMotion } from 'react-native-reanimated';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';

const SCROLL_THROTTLE_MS = 32;

/** Scrolls a chip into view. Null outside a `ChipRow`, and while its screen has no focus. */
export const ScrollToChipContext = createContext<((layout: LayoutRectangle) => void) | null>(null);

/** Scrolls from screen edge to screen edge, so its parent has no horizontal padding. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const rowWidth = useWindowDimensions().width;
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  const scrollToChip = useCallback(
    ({ x, width }: LayoutRectangle) => {
      const minOffset = x + width + SCREEN_MARGIN - rowWidth;
      const maxOffset = x - SCREEN_MARGIN;
      scrollViewRef.current?.scrollTo({
        x: clamp(scrollOffsetRef.current, minOffset, maxOffset),
        animated: !isMotionReduced,
      });
    },
    [rowWidth, isMotionReduced],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      // A tap on the iOS status bar scrolls nothing while several scroll views accept it.
      scrollsToTop={false}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.x;
      }}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      <ScrollToChipContext value={isFocused ? scrollToChip : null}>{children}</ScrollToChipContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
