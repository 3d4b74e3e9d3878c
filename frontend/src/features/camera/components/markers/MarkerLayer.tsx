import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { OPACITY, OVERLAY_COLORS } from '@/constants/theme';
import { useHighlightedId } from '../../hooks/use-highlighted-id';
import { listLabels } from '../../services/arrange-markers';
import { computeHorizonY, type OverlayMetrics } from '../../services/overlay-geometry';
import type { SharedPose, VisibleMarker } from '../../types';
import { HorizonPin } from './HorizonPin';
import { PlaceLabel } from './PlaceLabel';

interface MarkerLayerProps extends PropsWithChildren {
  markers: VisibleMarker[];
  pose: SharedPose;
  metrics: OverlayMetrics;
}

/** The horizon with its pins and labels. It moves as a whole with pitch and roll, `children` too. */
export function MarkerLayer({ markers, pose, metrics, children }: MarkerLayerProps): ReactElement {
  const labels = listLabels(markers);
  const highlightedId = useHighlightedId(labels, pose);
  const tiltStyle = useAnimatedStyle(() => {
    const { pitchDeg, rollDeg } = pose.get() ?? { pitchDeg: 0, rollDeg: 0 };
    const translateY = computeHorizonY(pitchDeg, metrics) - metrics.centerY;
    return { transform: [{ rotate: `${-rollDeg}deg` }, { translateY }] };
  });
  const sceneProps = { pose, metrics, highlightedId };

  return (
    <Animated.View testID="marker-layer" style={[StyleSheet.absoluteFill, tiltStyle]}>
      <View style={[styles.horizon, { top: metrics.centerY }]} />
      {markers.map(({ place, bearingDeg, row }) => (
        <HorizonPin
          key={place.id}
          place={place}
          bearingDeg={bearingDeg}
          row={row}
          {...sceneProps}
        />
      ))}
      {labels.map((label) => (
        // A label fades in anew when a position fix moves it to another row.
        <PlaceLabel key={`${label.place.id} ${label.row}`} label={label} {...sceneProps} />
      ))}
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  horizon: {
    position: 'absolute',
    left: '-100%',
    right: '-100%',
    height: 1,
    backgroundColor: OVERLAY_COLORS.text,
    opacity: OPACITY.disabled,
  },
});
