export interface ClockAdapter {
  getTimeMs: () => number;
}
