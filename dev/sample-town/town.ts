/** The fictional town of the development setup. The browser preview imports this file. */
export const SAMPLE_TOWN = {
  name: 'Withenford',
  timeZone: 'Europe/London',
  countryCode: 'GB',
  /** The middle of the market square, facing the church, the market cross and the castle. */
  startPosition: { lat: 52.47, lon: -2.66 },
  startHeadingDeg: 5,
};
