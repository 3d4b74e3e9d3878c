import type { Coordinate, Place } from '@lookabout/domain';
import { isHouseNumberFirst } from '../../core/country-conventions';
import type { OsmExtract, OsmTags } from '../extract';
import { getAreaRings, isInsideRings } from '../geometry';
import { createSpatialSearch } from '../spatial-index';

type Address = Pick<Place, 'street' | 'postcode' | 'city'>;

function readAddressTag(tags: OsmTags, part: string): string | undefined {
  return (tags[`addr:${part}`] ?? tags[`contact:${part}`])?.trim();
}

function readStreetName(tags: OsmTags): string | undefined {
  return readAddressTag(tags, 'street') ?? readAddressTag(tags, 'place');
}

function formatStreet(tags: OsmTags, countryCode: string): string {
  const streetName = readStreetName(tags) ?? '';
  const houseNumber = readAddressTag(tags, 'housenumber');
  if (!streetName || !houseNumber) return streetName;
  return isHouseNumberFirst(countryCode)
    ? `${houseNumber} ${streetName}`
    : `${streetName} ${houseNumber}`;
}

/**
 * Returns a function that reads the address in `tags`. A place that is mapped as the point
 * `position` takes the missing parts from the building around it.
 */
export function createAddressResolver(
  extract: OsmExtract,
  countryCode: string,
): (tags: OsmTags, position: Coordinate | null) => Address {
  const buildings = [...extract.ways.values(), ...extract.relations.values()]
    .filter(({ tags }) => tags.building && readStreetName(tags))
    .map((element) => ({ tags: element.tags, rings: getAreaRings(extract, element).outer }))
    .filter(({ rings }) => rings.length > 0);
  const searchBuildings = createSpatialSearch(buildings, ({ rings }) => rings.flat());
  const findBuildingTags = (position: Coordinate): OsmTags | undefined =>
    searchBuildings([position], 0).find(({ rings }) => isInsideRings(rings, position))?.tags;

  return (tags, position) => {
    const buildingTags = (position && findBuildingTags(position)) ?? {};
    const readPart = (part: string): string =>
      readAddressTag(tags, part) ?? readAddressTag(buildingTags, part) ?? '';
    return {
      street: formatStreet(tags, countryCode) || formatStreet(buildingTags, countryCode),
      postcode: readPart('postcode'),
      city: readPart('city'),
    };
  };
}
