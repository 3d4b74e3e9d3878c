import { Platform } from 'react-native';
import type { OrientationSample } from '@/adapters/sensors';
import { computeDeviceRotation, type DevicePose } from './device-rotation';
import { createEmitter } from './emitter';

const SMOOTHING_SAMPLE_COUNT = 5;
const UPRIGHT_NORTH_POSE: DevicePose = { headingDeg: 0, pitchDeg: 0, rollDeg: 0 };

export interface FakeSensorsOptions {
  /** Null delivers no sample. */
  pose?: Partial<DevicePose> | null;
  hasCompass?: boolean;
}

function buildSample(pose: Partial<DevicePose>): OrientationSample {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const rotation = computeDeviceRotation({ ...UPRIGHT_NORTH_POSE, ...pose }, platform);
  return { kind: 'rotation', rotation, platform };
}

export function createFakeSensors({ pose = {}, hasCompass = true }: FakeSensorsOptions) {
  const samples = createEmitter<OrientationSample>();
  return {
    isAvailable: async () => hasCompass,
    watchOrientation(onSample: (sample: OrientationSample) => void) {
      if (pose && hasCompass) onSample(buildSample(pose));
      return samples.subscribe(onSample);
    },
    /** The default `sampleCount` replaces all samples that the app averages. */
    async setPose(newPose: Partial<DevicePose>, sampleCount = SMOOTHING_SAMPLE_COUNT) {
      pose = newPose;
      for (let index = 0; index < sampleCount; index++) await samples.emit(buildSample(newPose));
    },
    getSubscriptionCount: samples.getListenerCount,
  };
}
