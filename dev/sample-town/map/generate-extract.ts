import { SAMPLE_TOWN } from '../town';
import type { Feature, TownData } from '../town-data';
import { generateHouses, type House } from './houses';
import { OsmDocument, type Tags } from './osm-document';
import { bufferLine } from './plane-geometry';

export interface MappedPlace extends Feature {
  osmId: string;
}

function getAddressTags(address: string): Tags {
  const [houseNumber, ...streetWords] = address.split(' ');
  return {
    'addr:housenumber': houseNumber,
    'addr:street': streetWords.join(' '),
    'addr:city': SAMPLE_TOWN.name,
  };
}

function getWaterAreas(feature: Feature): Feature[] {
  const { line, tags } = feature;
  if (!line || tags.waterway !== 'river') return [];
  const outline = bufferLine(line, Number(tags.width));
  return [{ ...feature, line: undefined, outline, tags: { natural: 'water', water: 'river' } }];
}

function addFeature(document: OsmDocument, feature: Feature, houses: House[]): string {
  const { address, line, outline, position } = feature;
  const tags = address ? { ...feature.tags, ...getAddressTags(address) } : feature.tags;
  const wayPoints = line ?? outline;
  if (wayPoints) return document.addWay(wayPoints, tags);

  const point = position ?? houses.find((house) => house.address === address)?.door;
  if (!point) throw new Error(`No generated house has the address "${address}" of "${tags.name}"`);
  return document.addNode(point, tags);
}

/** Returns the town as the text of an `.osm` file, and its places with their ids in that file. */
export function generateExtract(town: TownData): { xml: string; places: MappedPlace[] } {
  const baseMap = [...town.baseMap, ...town.baseMap.flatMap(getWaterAreas)];
  const houses = generateHouses([...town.places, ...baseMap]);
  const document = new OsmDocument();
  const places = town.places.map((place) => ({
    ...place,
    osmId: addFeature(document, place, houses),
  }));
  for (const feature of baseMap) addFeature(document, feature, houses);
  for (const { outline } of houses) document.addWay(outline, { building: 'yes' });
  return { xml: document.toXml(), places };
}
