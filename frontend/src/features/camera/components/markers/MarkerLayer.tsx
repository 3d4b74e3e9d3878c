import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OPACITY, OVERLAY_COLORS } from '@/constants/theme';
import { useHighlightedId } from '../../hooks/use-highlighted-id';
import { listLabels } from '../../services/arrange-markers';
import {
  computeBaselineY,
  computeHorizonY,
  type OverlayMetrics,
} from '../../services/overlay-geometry';
import type { Marker, SharedPose } from '../../types';
import { HorizonPin } from './HorizonPin';
import { LeaderLine } from './LeaderLine';
import { PlaceLabel } from './PlaceLabel';
import { TiltLayer } from './TiltLayer';

interface MarkerLayerProps extends PropsWithChildren {
  markers: Marker[];
  groupMarkers?: ReactNode;
  pose: SharedPose;
  metrics: OverlayMetrics;
}

/**
 * The pins and `children` stay on the true horizon. The labels and `groupMarkers` follow it only as
 * far as the controls, so that they can be tapped at any pitch.
 */
export function MarkerLayer({
  markers,
  groupMarkers,
  pose,
  metrics,
  children,
}: MarkerLayerProps): ReactElement {
  const labels = listLabels(markers);
  const highlightedId = useHighlightedId(labels, pose);
  const labelProps = { pose, metrics, highlightedId };

  return (
    <>
      <TiltLayer
        testID="horizon-layer"
        computeCenterY={computeHorizonY}
        pose={pose}
        metrics={metrics}
      >
        <View style={[styles.horizon, { top: metrics.centerY }]} />
        {children}
        {labels.map((label) => (
          <LeaderLine key={label.place.id} label={label} {...labelProps} />
        ))}
        {markers.map((marker) => (
          <HorizonPin key={marker.place.id} marker={marker} pose={pose} metrics={metrics} />
        ))}
      </TiltLayer>
      <TiltLayer
        testID="label-layer"
        computeCenterY={computeBaselineY}
        pose={pose}
        metrics={metrics}
      >
        {labels.map((label) => (
          // A label fades in anew when a position fix moves it to another row.
          <PlaceLabel key={`${label.place.id} ${label.row}`} label={label} {...labelProps} />
        ))}
        {groupMarkers}
      </TiltLayer>
    </>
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
