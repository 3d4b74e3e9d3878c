import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/contexts/adapters-context';
import { PlaceListSheet, type CatalogPlace } from '@/features/places';
import { useIsScreenReaderEnabled } from '@/hooks/use-is-screen-reader-enabled';
import { useOpenPlace } from '../hooks/use-open-place';
import type { OverlayLayout } from '../hooks/use-overlay-metrics';
import { useOverlayView, type OverlayInput } from '../hooks/use-overlay-view';
import { listGroups, type MarkerGroup } from '../services/arrange-markers';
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
  layout: OverlayLayout;
  header: ReactNode;
  onRadiusChange: (radiusM: number) => void;
  onClearFilter: () => void;
  /** Null if the Sights filter would change nothing. */
  onShowSights: (() => void) | null;
  /** Wraps the marker layer, for a screen that draws its own picture. */
  renderScene?: (markerLayer: ReactNode) => ReactNode;
}

/** The markers, hints, radar and radius slider that Camera and Look around share. */
export function PlaceOverlay(props: PlaceOverlayProps): ReactElement {
  const { pose, origin, places, radiusM, onRadiusChange, renderScene } = props;
  const { system } = useAdapters();
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const { metrics, layoutHandlers } = props.layout;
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

  const groupMarkers = listGroups(markerView?.markers ?? [], metrics).map(
    (group, index, groups) => (
      <GroupMarker
        key={group.sectorIndex}
        group={group}
        groupIndex={index}
        groupCount={groups.length}
        pose={pose}
        metrics={metrics}
        onPress={() => openGroup(group)}
      />
    ),
  );
  const markerLayer = markerView && !isScreenReaderEnabled && (
    <MarkerLayer
      markers={markerView.markers}
      groupMarkers={groupMarkers}
      pose={pose}
      metrics={metrics}
    />
  );
  const notice = markerView && (
    <MarkerLimitNotice inViewCount={markerView.inViewCount} onShowSights={props.onShowSights} />
  );
  const footer = (
    <OverlayFooter notice={notice} onTurn={props.onTurn} bottomInset={props.bottomInset}>
      <Radar markers={markers} radiusM={radiusM} pose={pose} />
      <RadiusControl
        radiusM={radiusM}
        inViewCount={markerView?.inViewCount ?? 0}
        onChange={onRadiusChange}
      />
    </OverlayFooter>
  );

  return (
    <OverlayFrame
      layoutHandlers={layoutHandlers}
      scene={renderScene ? renderScene(markerLayer) : markerLayer}
      header={props.header}
      footer={footer}
    >
      {markerView && isScreenReaderEnabled && (
        <ScreenReaderList markers={markerView.markers} pose={pose} />
      )}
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
