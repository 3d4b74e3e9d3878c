import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { OverlayMetrics } from '../../services/overlay-geometry';
import type { SharedPose } from '../../types';

interface TiltLayerProps extends PropsWithChildren {
  testID: string;
  pose: SharedPose;
  metrics: OverlayMetrics;
  /** Must be a worklet. Returns the y to which the layer's centre moves. */
  computeCenterY: (pitchDeg: number, metrics: OverlayMetrics) => number;
}

/** Fills the picture, moves with the pitch and rotates against the roll. */
export function TiltLayer({
  testID,
  pose,
  metrics,
  computeCenterY,
  children,
}: TiltLayerProps): ReactElement {
  const tiltStyle = useAnimatedStyle(() => {
    const { pitchDeg, rollDeg } = pose.get() ?? { pitchDeg: 0, rollDeg: 0 };
    const translateY = computeCenterY(pitchDeg, metrics) - metrics.centerY;
    return { transform: [{ rotate: `${-rollDeg}deg` }, { translateY }] };
  });
  return (
    <Animated.View testID={testID} style={[StyleSheet.absoluteFill, tiltStyle]}>
      {children}
    </Animated.View>
  );
}
