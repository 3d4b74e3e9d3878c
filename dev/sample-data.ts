import { resolve } from 'node:path';
import type { Bounds } from '@lookabout/domain';

const SAMPLE_DATA_DIRECTORY = process.env.SAMPLE_DATA_DIR ?? '';

/** Whether `SAMPLE_DATA_DIR` names the real towns, photos and reference results. */
export const HAS_SAMPLE_DATA = SAMPLE_DATA_DIRECTORY !== '';

export const HEIDELBERG_CENTRE_BOUNDS: Bounds = {
  west: 8.66,
  south: 49.395,
  east: 8.735,
  north: 49.43,
};

export function getSampleDataPath(relativePath: string): string {
  return resolve(SAMPLE_DATA_DIRECTORY, relativePath);
}
