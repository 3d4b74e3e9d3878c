import {
  computeBounds,
  expandBounds,
  getBoundsCenter,
  type Bounds,
  type Coordinate,
} from '@lookabout/domain';
import { useMemo } from 'react';
import { useContent } from '@/features/content';

const TOWN_MARGIN_M = 500;

/** Where the map opens, and bounds that enclose the town and every place. */
export function useTownArea(): { center: Coordinate; bounds: Bounds } {
  const town = useContent((content) => content.town);
  const places = useContent((content) => content.places);
  return useMemo(() => {
    const corners = town?.bounds
      ? [
          { lat: town.bounds.south, lon: town.bounds.west },
          { lat: town.bounds.north, lon: town.bounds.east },
        ]
      : [];
    const bounds = expandBounds(computeBounds([...corners, ...places]), TOWN_MARGIN_M);
    return { center: town?.center ?? getBoundsCenter(bounds), bounds };
  }, [town, places]);
}
