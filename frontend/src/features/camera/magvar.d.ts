declare module 'magvar' {
  /** Returns today's magnetic declination in degrees, east positive. */
  export function magvar(latitude: number, longitude: number): number;
}
