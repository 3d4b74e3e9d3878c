import { useCallback, useImperativeHandle, useMemo, useState, type Ref } from 'react';
import type { MapCamera, MapProps, MapSize } from '@/adapters/map';
import { computeFocusCamera, computePaddedViewport } from '../services/viewport';
import type { MapFocus, MapPadding, TownMapHandle } from '../types';

interface MapCameraOptions {
  initialCamera: MapCamera;
  size: MapSize;
  padding: MapPadding;
  maxZoom: number;
}

interface MapCameraControl extends Pick<MapProps, 'camera' | 'targetCamera' | 'onCameraChange'> {
  /** The zoom at which the map will come to rest. */
  zoom: number;
  setZoom: (zoom: number) => void;
  clearFocus: () => void;
}

/** Turns the requests of `handleRef` and of the zoom buttons into the camera props of a map. */
export function useMapCamera(
  handleRef: Ref<TownMapHandle>,
  { initialCamera, size, padding, maxZoom }: MapCameraOptions,
): MapCameraControl {
  const [initialFocus] = useState({
    coordinates: [initialCamera.center],
    zoom: initialCamera.zoom,
  });
  const [focus, setFocus] = useState<MapFocus | null>(initialFocus);
  const { top, bottom } = padding;
  const targetCamera = useMemo(
    () => focus && computeFocusCamera(focus, { size, padding: { top, bottom }, maxZoom }),
    [focus, size, top, bottom, maxZoom],
  );
  const [camera, setCamera] = useState(targetCamera ?? initialCamera);
  const finalViewport = computePaddedViewport({ ...(targetCamera ?? camera), ...size }, padding);

  useImperativeHandle(handleRef, () => ({
    hasMoved: focus !== initialFocus,
    moveTo: (coordinate, zoom = finalViewport.zoom) =>
      setFocus({ coordinates: [coordinate], zoom }),
    fitCoordinates: (coordinates) => setFocus({ coordinates }),
  }));

  return {
    camera,
    targetCamera,
    onCameraChange: setCamera,
    zoom: finalViewport.zoom,
    setZoom: (zoom) => setFocus({ coordinates: [finalViewport.center], zoom }),
    clearFocus: useCallback(() => setFocus(null), []),
  };
}
