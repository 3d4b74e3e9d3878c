import { computeAngleDifference } from '@lookabout/domain';
import type { OrientationSample, Vector3 } from '@/adapters/sensors';
import {
  computeMeanHeading,
  convertRotation,
  convertVectors,
  type DeviceOrientation,
} from '../orientation';

const SMOOTHING_READING_COUNT = 5;
/** Weight of a new raw vector: a time constant of about 150 ms at 60 samples a second. */
const LOW_PASS_WEIGHT = 0.1;

function createLowPassFilter(): (vector: Vector3) => Vector3 {
  let output: Vector3 | undefined;
  return (vector) => {
    const { x, y, z } = output ?? vector;
    output = {
      x: x + (vector.x - x) * LOW_PASS_WEIGHT,
      y: y + (vector.y - y) * LOW_PASS_WEIGHT,
      z: z + (vector.z - z) * LOW_PASS_WEIGHT,
    };
    return output;
  };
}

function averageReadings(readings: DeviceOrientation[]): DeviceOrientation {
  const computeMean = (angle: keyof DeviceOrientation): number =>
    computeMeanHeading(readings.map((reading) => reading[angle]));
  return {
    cameraHeadingDeg: computeMean('cameraHeadingDeg'),
    topEdgeHeadingDeg: computeMean('topEdgeHeadingDeg'),
    pitchDeg: computeAngleDifference(0, computeMean('pitchDeg')),
    rollDeg: computeAngleDifference(0, computeMean('rollDeg')),
  };
}

/**
 * Returns a function that maps each sample to the mean of the latest readings. It returns null for
 * a sample that defines no orientation.
 */
export function createOrientationFilter(): (sample: OrientationSample) => DeviceOrientation | null {
  const filterAcceleration = createLowPassFilter();
  const filterMagneticField = createLowPassFilter();
  let readings: DeviceOrientation[] = [];

  return (sample) => {
    const reading =
      sample.kind === 'rotation'
        ? convertRotation(sample.rotation, sample.platform)
        : convertVectors(
            filterAcceleration(sample.acceleration),
            filterMagneticField(sample.magneticField),
          );
    if (!reading) return null;
    readings = [...readings, reading].slice(-SMOOTHING_READING_COUNT);
    return averageReadings(readings);
  };
}
