import type { Coordinate } from '@lookabout/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import type { TabParams } from '@/constants/navigation';
import { useAdapters } from '@/contexts/adapters-context';
import { usePlace, type CatalogPlace } from '@/features/places';
import { ZOOMS } from '../constants';
import type { MapSelection } from '../types';

/** Holds a place by its id, so that a sync updates or closes its card. */
interface SelectionRequest {
  placeId?: string;
  coordinate?: Coordinate;
  zoom?: number;
}

export interface MapSelectionControl {
  selection: MapSelection | null;
  selectPlace: (place: CatalogPlace, zoom?: number) => void;
  selectCoordinate: (coordinate: Coordinate) => void;
  clearSelection: () => void;
}

/** Each navigation with `routeParams` selects their place. Android's back button clears it. */
export function useMapSelection(routeParams: TabParams['Map']): MapSelectionControl {
  const { system } = useAdapters();
  const [request, setRequest] = useState<SelectionRequest>({});
  const [appliedParams, setAppliedParams] = useState<TabParams['Map']>();
  if (routeParams && routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    setRequest({ placeId: routeParams.placeId, zoom: ZOOMS.street });
  }

  const place = usePlace(request.placeId);
  const selection = useMemo(() => {
    const coordinate = place ?? request.coordinate;
    return coordinate ? { coordinate, place, zoom: request.zoom } : null;
  }, [place, request]);

  const actions = useMemo(() => {
    const submitRequest = (newRequest: SelectionRequest): void => {
      Keyboard.dismiss();
      setRequest(newRequest);
    };
    return {
      selectPlace: ({ id }: CatalogPlace, zoom?: number) => submitRequest({ placeId: id, zoom }),
      selectCoordinate: (coordinate: Coordinate) => submitRequest({ coordinate }),
      clearSelection: () => setRequest({}),
    };
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (selection) return system.interceptBackButton(actions.clearSelection);
    }, [system, selection, actions]),
  );

  return { selection, ...actions };
}
