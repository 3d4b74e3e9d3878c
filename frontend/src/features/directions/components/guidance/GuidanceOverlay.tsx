import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  computeSingleRowMetrics,
  MarkerLayer,
  OverlayFrame,
  RaisePhoneHint,
  useCameraPose,
  useCompassHeading,
  useOverlayMetrics,
  useOverlayView,
} from '@/features/camera';
import { useUserPosition } from '@/features/location';
import { getProgress } from '../../services/trip-status';
import type { Trip } from '../../types';
import { TripPanel } from '../panel/TripPanel';
import { TripHeader } from '../TripHeader';
import { GroundPath } from './GroundPath';
import { TurnHint } from './TurnHint';

/** Added to the markers' own distance from the panel, it keeps the marker above the turn hint. */
const TURN_HINT_CLEARANCE = 44;

/** The route on the ground and the destination's marker, over the camera's picture. */
export function GuidanceOverlay({
  trip,
  onShowMap,
}: {
  trip: Trip;
  onShowMap: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const pose = useCameraPose();
  const headingDeg = useCompassHeading();
  const origin = useUserPosition();
  const places = useMemo(() => [trip.place], [trip.place]);
  const layout = useOverlayMetrics(TURN_HINT_CLEARANCE);
  const metrics = useMemo(() => computeSingleRowMetrics(layout.metrics), [layout.metrics]);
  const { view } = useOverlayView({ pose, origin, places, radiusM: Infinity }, metrics);
  const progress = getProgress(trip.status);
  const isRaised = view.kind === 'markers' || view.kind === 'noneInView';
  // The label repeats the panel's walking distance; the direct one would contradict it.
  const markers = (view.kind === 'markers' ? view.markers : []).map((marker) => ({
    ...marker,
    distanceM: progress?.remainingM ?? marker.distanceM,
  }));

  const scene = isRaised && (
    <MarkerLayer markers={markers} pose={pose} metrics={metrics}>
      {progress && trip.status.phase !== 'planning' && (
        <GroundPath progress={progress} pose={pose} metrics={metrics} />
      )}
    </MarkerLayer>
  );
  const panel = (
    <TripPanel
      trip={trip}
      headingDeg={headingDeg}
      viewAction={{ icon: 'map', label: t('directions.mapView'), onPress: onShowMap }}
    />
  );
  return (
    <OverlayFrame
      layoutHandlers={layout.layoutHandlers}
      scene={scene}
      header={<TripHeader trip={trip} />}
      footer={panel}
    >
      {progress && view.kind === 'phoneFlat' && <RaisePhoneHint />}
      {progress && isRaised && <TurnHint bearingDeg={progress.bearingDeg} pose={pose} />}
    </OverlayFrame>
  );
}
