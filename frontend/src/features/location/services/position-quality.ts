import type { PositionFix } from '@/adapters/location';

const MAX_FIX_AGE_MS = 120_000;
const MAX_FIX_ERROR_M = 100;

export function isApproximateFix({ accuracyM, timestampMs }: PositionFix, timeMs: number): boolean {
  return timeMs - timestampMs > MAX_FIX_AGE_MS || accuracyM === null || accuracyM > MAX_FIX_ERROR_M;
}
