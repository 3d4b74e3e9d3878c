import { containsCoordinate, type Bounds, type Coordinate, type Place } from '@lookabout/domain';
import { forEachInTimeSlices } from '../../core/time-slices';
import type { OsmExtract, OsmTags } from '../extract';
import type { HolidayRegion } from '../hours/evaluate-expression';
import { createHoursConverter, type PlaceHours } from '../hours/hours-converter';
import { createAddressResolver } from './address-resolver';
import { createAreaLocator } from './area-locator';
import { dropNestedParts } from './drop-nested-parts';
import { groupDuplicates, isStop } from './group-duplicates';
import { isPoint, listPlaceCandidates, type PlaceCandidate } from './place-candidates';
import { readPlaceDetails, type PlaceDetails } from './place-details';

/** OSM's own precision, about 1 cm. */
const COORDINATE_DECIMAL_COUNT = 7;

export interface OsmPlace {
  /** Every element that maps this place; the first represents it. */
  osmIds: string[];
  parentCategoryId: string;
  fields: PlaceDetails & PlaceHours & Pick<Place, 'lat' | 'lon' | 'street' | 'postcode' | 'city'>;
}

export function roundCoordinate({ lat, lon }: Coordinate): Coordinate {
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMAL_COUNT)),
    lon: Number(lon.toFixed(COORDINATE_DECIMAL_COUNT)),
  };
}

/** The tags of an earlier copy win. */
function mergeTags(copies: PlaceCandidate[]): OsmTags {
  return Object.fromEntries(copies.toReversed().flatMap((copy) => Object.entries(copy.tags)));
}

/** Returns the places of `extract` within `bounds`, each once. */
export async function extractPlaces(
  extract: OsmExtract,
  bounds: Bounds,
  holidayRegion: HolidayRegion,
): Promise<OsmPlace[]> {
  const locateArea = createAreaLocator(extract);
  const resolveAddress = createAddressResolver(extract, holidayRegion.countryCode);
  const convertHours = createHoursConverter(holidayRegion);

  const buildPlace = (group: PlaceCandidate[]): OsmPlace => {
    const [representative] = group;
    // The other elements of a stop are other platforms, whose position and access differ.
    const copies = isStop(representative) ? [representative] : group;
    const tags = mergeTags(copies);
    const area = copies.find((copy) => !isPoint(copy));
    const point = copies.find(isPoint)?.lines[0][0] ?? null;
    return {
      osmIds: group.map((copy) => copy.osmId),
      parentCategoryId: representative.parentCategoryId,
      fields: {
        ...readPlaceDetails(tags, representative),
        ...resolveAddress(tags, point),
        ...roundCoordinate(area ? locateArea(area.lines) : representative.lines[0][0]),
        ...convertHours(tags.opening_hours ?? ''),
      },
    };
  };

  const candidates = listPlaceCandidates(extract).filter(({ lines }) =>
    lines.flat().some((node) => containsCoordinate(bounds, roundCoordinate(node))),
  );
  const groups = groupDuplicates(dropNestedParts(candidates));
  const places: OsmPlace[] = [];
  await forEachInTimeSlices(groups, (group) => places.push(buildPlace(group)));
  return places.filter((place) => containsCoordinate(bounds, place.fields));
}
