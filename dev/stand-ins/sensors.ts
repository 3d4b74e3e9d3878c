import { computeDeviceRotation } from '@lookabout/frontend/test/fakes/device-rotation';
import { magvar } from 'magvar';
import type { OrientationSample, SensorsAdapter } from '@/adapters/sensors';
import { useSimulator } from '../simulator/store';

const SAMPLE_INTERVAL_MS = 33;
const PLATFORM = 'android';

function readSample(): OrientationSample {
  const { position, headingDeg, pitchDeg, rollDeg } = useSimulator.getState();
  const magneticHeadingDeg = headingDeg - magvar(position.lat, position.lon);
  const pose = { headingDeg: magneticHeadingDeg, pitchDeg, rollDeg };
  return { kind: 'rotation', rotation: computeDeviceRotation(pose, PLATFORM), platform: PLATFORM };
}

export const previewSensors: SensorsAdapter = {
  isAvailable: () => Promise.resolve(useSimulator.getState().hasCompass),
  watchOrientation(onSample) {
    const timer = setInterval(() => {
      if (useSimulator.getState().hasCompass) onSample(readSample());
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
