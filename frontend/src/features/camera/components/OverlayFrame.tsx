import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Scrim } from '@/components/Scrim';
import { SCREEN_MARGIN } from '@/constants/theme';
import type { LayoutHandlers } from '../hooks/use-overlay-metrics';

const SCRIM_HEIGHT = 96;

interface OverlayFrameProps extends PropsWithChildren {
  layoutHandlers: LayoutHandlers;
  /** Fills the picture, behind the controls. */
  scene: ReactNode;
  header: ReactNode;
  footer: ReactNode;
}

/** Lays controls over a picture. `children` are centred in the free area between them. */
export function OverlayFrame({
  layoutHandlers,
  scene,
  header,
  footer,
  children,
}: OverlayFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.picture} onLayout={layoutHandlers.onPictureLayout}>
      <Scrim edge="top" height={insets.top + SCRIM_HEIGHT} />
      {scene}
      <View style={{ paddingTop: insets.top }}>{header}</View>
      <View style={styles.freeArea} onLayout={layoutHandlers.onFreeAreaLayout}>
        {children}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, overflow: 'hidden' },
  freeArea: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
});
