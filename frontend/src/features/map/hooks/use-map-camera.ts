import { useCallback, useImperativeHandle, useMemo, useState, type Ref } from 'react';
import type { MapCamera, MapProps, MapSize } from '@/adapters/map';
import { computeFocusCamera, computePaddedCenter } from '../services/viewport';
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
  handleRef: Ref<TownMapHandle> | undefined,
  { initialCamera, size, padding, maxZoom }: MapCameraOptions,
): MapCameraControl {
  const [focus, setFocus] = useState<MapFocus | null>({
    coordinates: [initialCamera.center],
    zoom: initialCamera.zoom,
  });
  const { top, bottom } = padding;
  const targetCamera = useMemo(
    () => focus && computeFocusCamera(focus, { size, padding: { top, bottom }, maxZoom }),
    [focus, size, top, bottom, maxZoom],
  );
  const [camera, setCamera] = useState(targetCamera ?? initialCamera);
  const finalCamera = targetCamera ?? camera;

  useImperativeHandle(handleRef, () => ({
    moveTo: (coordinate, zoom = finalCamera.zoom) => setFocus({ coordinates: [coordinate], zoom }),
    fitCoordinates: (coordinates) => setFocus({ coordinates }),
  }));

  return {
    camera,
    targetCamera,
    onCameraChange: setCamera,
    zoom: finalCamera.zoom,
    setZoom: (zoom) => setFocus({ coordinates: [computePaddedCenter(finalCamera, padding)], zoom }),
    clearFocus: useCallback(() => setFocus(null), []),
  };
}
