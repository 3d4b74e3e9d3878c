import { computeBearingDeg, SIGHTS_CATEGORY_ID, type Coordinate } from '@lookabout/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS } from '@/constants/theme';
import { useCatalog, type CatalogPlace } from '@/features/places';
import { useSettings } from '@/features/settings';
import { useOverlayMetrics } from '../../hooks/use-overlay-metrics';
import { findNearestPlace } from '../../services/find-nearest-place';
import { computeBaselineY } from '../../services/overlay-geometry';
import type { Side, ViewPose } from '../../types';
import { DarkSurface } from '../DarkSurface';
import { PlaceOverlay } from '../PlaceOverlay';
import { COMPASS_SCALE_HEIGHT } from './CompassScale';
import { DragSurface } from './DragSurface';
import { DrawnHorizon } from './DrawnHorizon';
import { LookAroundHeader } from './LookAroundHeader';

/** Lowers the horizon, which gives the labels more sky. */
const PREFERRED_PITCH_DEG = 6;
const TURN_ANGLES_DEG: Record<Side, number> = { left: -45, right: 45 };

interface LookAroundProps {
  origin: Coordinate;
  /** The place at `origin`, which gets no marker. */
  placeId?: string;
}

function selectPlaces(
  places: CatalogPlace[],
  categoryId: string | null,
  excludedId: string | undefined,
): CatalogPlace[] {
  return places.filter(
    ({ id, category }) =>
      id !== excludedId && (categoryId === null || category.pathIds.includes(categoryId)),
  );
}

/** The overlay from `origin`, turned by hand. Its filter and radius are its own. */
export function LookAround({ origin, placeId }: LookAroundProps): ReactElement {
  const insets = useSafeAreaInsets();
  const catalog = useCatalog();
  const [radiusM, setRadiusM] = useState(() => useSettings.getState().radiusM);
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const places = useMemo(
    () => selectPlaces(catalog.places, categoryId, placeId),
    [catalog, categoryId, placeId],
  );
  const canSelectSights =
    catalog.categoryTree.nodesById.has(SIGHTS_CATEGORY_ID) && categoryId !== SIGHTS_CATEGORY_ID;

  const layout = useOverlayMetrics(COMPASS_SCALE_HEIGHT);
  const { metrics } = layout;
  const horizonY = computeBaselineY(PREFERRED_PITCH_DEG, metrics);
  const pitchDeg = (horizonY - metrics.centerY) / metrics.pointsPerDegree;

  const [initialHeadingDeg] = useState(() => {
    const sights = selectPlaces(catalog.places, SIGHTS_CATEGORY_ID, placeId);
    const target = findNearestPlace(sights, origin) ?? findNearestPlace(places, origin);
    return target ? computeBearingDeg(origin, target) : 0;
  });
  const headingDeg = useSharedValue(initialHeadingDeg);
  const pose = useDerivedValue<ViewPose | null>(() => ({
    headingDeg: headingDeg.get(),
    pitchDeg,
    rollDeg: 0,
  }));
  const turnView = (side: Side): void =>
    headingDeg.set(
      withTiming(headingDeg.get() + TURN_ANGLES_DEG[side], { duration: MOTION_DURATION_MS }),
    );

  return (
    <DarkSurface>
      <PlaceOverlay
        layout={layout}
        pose={pose}
        origin={origin}
        places={places}
        radiusM={radiusM}
        bottomInset={insets.bottom}
        header={
          <LookAroundHeader
            placeId={placeId}
            categoryId={categoryId}
            onCategoryChange={setCategoryId}
          />
        }
        renderScene={(markerLayer) => (
          <DragSurface headingDeg={headingDeg} pointsPerDegree={metrics.pointsPerDegree}>
            <DrawnHorizon headingDeg={headingDeg} horizonY={horizonY} metrics={metrics} />
            {markerLayer}
          </DragSurface>
        )}
        onTurn={turnView}
        onRadiusChange={setRadiusM}
        onClearFilter={() => setCategoryId(null)}
        onShowSights={canSelectSights ? () => setCategoryId(SIGHTS_CATEGORY_ID) : null}
      />
    </DarkSurface>
  );
}
