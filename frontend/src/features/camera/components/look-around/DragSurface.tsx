import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { cancelAnimation, withDecay, type SharedValue } from 'react-native-reanimated';

/** Share of the velocity that a fling keeps per millisecond. */
const FLING_DECELERATION = 0.99;

interface DragSurfaceProps extends PropsWithChildren {
  headingDeg: SharedValue<number>;
  pointsPerDegree: number;
}

/** Fills its parent, and changes `headingDeg` so that `children` follow the finger. */
export function DragSurface({
  headingDeg,
  pointsPerDegree,
  children,
}: DragSurfaceProps): ReactElement {
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('look-around-drag')
        .onBegin(() => cancelAnimation(headingDeg))
        .onChange(({ changeX }) => headingDeg.set(headingDeg.get() - changeX / pointsPerDegree))
        .onEnd(({ velocityX }) => {
          const velocity = -velocityX / pointsPerDegree;
          headingDeg.set(withDecay({ velocity, deceleration: FLING_DECELERATION }));
        }),
    [headingDeg, pointsPerDegree],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill}>{children}</View>
    </GestureDetector>
  );
}
