import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { computeOverlayMetrics, type OverlayMetrics } from '../services/overlay-geometry';

export interface LayoutHandlers {
  onPictureLayout: (event: LayoutChangeEvent) => void;
  onFreeAreaLayout: (event: LayoutChangeEvent) => void;
}

export interface OverlayLayout {
  metrics: OverlayMetrics;
  layoutHandlers: LayoutHandlers;
}

/** Starts at the window's rectangle, and ignores the empty layout of a hidden screen. */
function useLayoutRectangle(): [LayoutRectangle, (event: LayoutChangeEvent) => void] {
  const [rectangle, setRectangle] = useState(useSafeAreaFrame());
  const storeLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.width > 0) setRectangle(layout);
  };
  return [rectangle, storeLayout];
}

/**
 * Measures the `OverlayFrame` that receives `layoutHandlers`. The markers leave `reservedHeight`
 * free above its footer.
 */
export function useOverlayMetrics(reservedHeight = 0): OverlayLayout {
  const { fontScale } = useWindowDimensions();
  const [{ width, height }, onPictureLayout] = useLayoutRectangle();
  const [freeArea, onFreeAreaLayout] = useLayoutRectangle();
  const freeTop = freeArea.y;
  const freeBottom = freeArea.y + freeArea.height - reservedHeight;
  const metrics = useMemo(
    () => computeOverlayMetrics({ width, height, freeTop, freeBottom, fontScale }),
    [width, height, freeTop, freeBottom, fontScale],
  );
  return { metrics, layoutHandlers: { onPictureLayout, onFreeAreaLayout } };
}
