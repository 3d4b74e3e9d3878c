import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/contexts/adapters-context';
import { PlaceListSheet, type CatalogPlace } from '@/features/places';
import { useIsScreenReaderEnabled } from '../hooks/use-is-screen-reader-enabled';
import { useOpenPlace } from '../hooks/use-open-place';
import { useOverlayMetrics } from '../hooks/use-overlay-metrics';
import { useOverlayView, type OverlayInput } from '../hooks/use-overlay-view';
import { listGroups, type MarkerGroup } from '../services/arrange-markers';
import type { OverlayMetrics } from '../services/overlay-geometry';
import { MarkerLimitNotice } from './controls/MarkerLimitNotice';
import { OverlayFooter, type OverlayFooterProps } from './controls/OverlayFooter';
import { OverlayHint } from './controls/OverlayHint';
import { Radar } from './controls/Radar';
import { RadiusControl } from './controls/RadiusControl';
import { GroupMarker } from './markers/GroupMarker';
import { MarkerLayer } from './markers/MarkerLayer';
import { ScreenReaderList } from './markers/ScreenReaderList';
import { OverlayFrame } from './OverlayFrame';

interface PlaceOverlayProps extends OverlayInput, OverlayFooterProps {
  header: ReactNode;
  onRadiusChange: (radiusM: number) => void;
  onClearFilter: () => void;
  /** Null if the Sights filter would change nothing. */
  onShowSights: (() => void) | null;
  /** Wraps the marker layer, for a screen that draws its own picture. */
  renderScene?: (markerLayer: ReactNode, metrics: OverlayMetrics) => ReactNode;
}

/** The markers, hints, radar and radius slider that Camera and Look around share. */
export function PlaceOverlay(props: PlaceOverlayProps): ReactElement {
  const { pose, origin, places, radiusM, onRadiusChange, renderScene } = props;
  const { system } = useAdapters();
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const { metrics, layoutHandlers } = useOverlayMetrics();
  const { markers, view } = useOverlayView(props, metrics);
  const [listedPlaces, setListedPlaces] = useState<CatalogPlace[] | null>(null);
  const markerView = view.kind === 'markers' ? view : null;

  const openGroup = (group: MarkerGroup): void => {
    system.playHaptic();
    setListedPlaces(group.markers.map((marker) => marker.place));
  };
  const openListedPlace = (place: CatalogPlace): void => {
    setListedPlaces(null);
    openPlace(place);
  };

  const markerLayer = markerView && !isScreenReaderEnabled && (
    <MarkerLayer markers={markerView.markers} pose={pose} metrics={metrics}>
      {listGroups(markerView.markers, metrics).map((group, index, groups) => (
        <GroupMarker
          key={group.sectorIndex}
          group={group}
          groupIndex={index}
          groupCount={groups.length}
          pose={pose}
          metrics={metrics}
          onPress={() => openGroup(group)}
        />
      ))}
    </MarkerLayer>
  );
  const notice = markerView && (
    <MarkerLimitNotice inViewCount={markerView.inViewCount} onShowSights={props.onShowSights} />
  );
  const footer = (
    <OverlayFooter notice={notice} onTurn={props.onTurn} bottomInset={props.bottomInset}>
      <Radar markers={markers} radiusM={radiusM} pose={pose} />
      <RadiusControl
        radiusM={radiusM}
        markerCount={markerView?.markers.length ?? 0}
        onChange={onRadiusChange}
      />
    </OverlayFooter>
  );

  return (
    <OverlayFrame
      layoutHandlers={layoutHandlers}
      scene={renderScene ? renderScene(markerLayer, metrics) : markerLayer}
      header={props.header}
      footer={footer}
    >
      {markerView && isScreenReaderEnabled && <ScreenReaderList markers={markerView.markers} />}
      {origin && (
        <OverlayHint
          view={view}
          origin={origin}
          places={places}
          radiusM={radiusM}
          onRadiusChange={onRadiusChange}
          onClearFilter={props.onClearFilter}
        />
      )}
      {listedPlaces && (
        <PlaceListSheet
          title={t('camera.morePlaces', { count: listedPlaces.length })}
          places={listedPlaces}
          origin={origin}
          onSelect={openListedPlace}
          onClose={() => setListedPlaces(null)}
        />
      )}
    </OverlayFrame>
  );
}
