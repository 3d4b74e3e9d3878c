import type { ClockAdapter } from '../clock';

export const deviceClock: ClockAdapter = { getTimeMs: () => Date.now() };
