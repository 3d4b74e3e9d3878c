/** The fictional town of the development setup. The browser preview imports this file. */
export const SAMPLE_TOWN = {
  name: 'Withenford',
  timeZone: 'Europe/London',
  countryCode: 'GB',
  /** 1.6 by 1.3 km, which includes the woods and fields around the houses. */
  bounds: { west: -2.6718, south: 52.4644, east: -2.6482, north: 52.4761 },
  /** The middle of the market square, facing the church, the market cross and the castle. */
  startPosition: { lat: 52.47, lon: -2.66 },
  startHeadingDeg: 5,
};
