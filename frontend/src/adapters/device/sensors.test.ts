import { Accelerometer, DeviceMotion, Magnetometer, MagnetometerUncalibrated } from 'expo-sensors';
import { Platform } from 'react-native';
import { deviceSensors } from './sensors';

jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  });
  return {
    Accelerometer: createSensor(),
    DeviceMotion: createSensor(),
    Magnetometer: createSensor(),
    MagnetometerUncalibrated: createSensor(),
  };
});

const SENSORS = [Accelerometer, DeviceMotion, Magnetometer, MagnetometerUncalibrated];
const COMPASS = Platform.OS === 'ios' ? MagnetometerUncalibrated : Magnetometer;
const ROTATION = { alpha: 1, beta: 0.5, gamma: 0 };
const ACCELERATION = { x: 0, y: 1, z: 0 };
const MAGNETIC_FIELD = { x: 0, y: -44, z: -20 };

type Sensor = (typeof SENSORS)[number];

function setMissingSensors(...missingSensors: Sensor[]) {
  for (const sensor of SENSORS) {
    jest.mocked(sensor.isAvailableAsync).mockResolvedValue(!missingSensors.includes(sensor));
  }
}

function emitMeasurement(sensor: Sensor, measurement: object) {
  const [listener] = (sensor.addListener as jest.Mock).mock.calls[0];
  listener(measurement);
}

function countSubscriptions() {
  return SENSORS.flatMap((sensor) => (sensor.addListener as jest.Mock).mock.results).filter(
    ({ value }) => value.remove.mock.calls.length === 0,
  ).length;
}

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

async function startWatching() {
  const onSample = jest.fn();
  const unsubscribe = deviceSensors.watchOrientation(onSample);
  await flushPromises();
  return { onSample, unsubscribe };
}

beforeEach(() => setMissingSensors());

describe('with all sensors', () => {
  it('is available', async () => {
    expect(await deviceSensors.isAvailable()).toBe(true);
  });

  it('delivers the rotation with its platform', async () => {
    const { onSample } = await startWatching();

    emitMeasurement(DeviceMotion, { rotation: ROTATION });

    expect(onSample).toHaveBeenCalledWith({
      kind: 'rotation',
      rotation: ROTATION,
      platform: Platform.OS,
    });
  });

  it('skips an event without a rotation', async () => {
    const { onSample } = await startWatching();

    emitMeasurement(DeviceMotion, { interval: 15 });

    expect(onSample).not.toHaveBeenCalled();
  });

  it('removes its subscription on unsubscribe', async () => {
    const { unsubscribe } = await startWatching();
    expect(countSubscriptions()).toBe(1);

    unsubscribe();

    expect(countSubscriptions()).toBe(0);
  });

  it('does not subscribe after an unsubscribe during the availability check', async () => {
    const unsubscribe = deviceSensors.watchOrientation(jest.fn());

    unsubscribe();
    await flushPromises();

    expect(countSubscriptions()).toBe(0);
  });
});

describe('without a compass', () => {
  beforeEach(() => setMissingSensors(COMPASS));

  it('is unavailable', async () => {
    expect(await deviceSensors.isAvailable()).toBe(false);
  });

  it('subscribes to nothing', async () => {
    await startWatching();

    expect(countSubscriptions()).toBe(0);
  });
});

it('is unavailable without a motion sensor', async () => {
  setMissingSensors(DeviceMotion, Accelerometer);

  expect(await deviceSensors.isAvailable()).toBe(false);
});

it('is available without a gyroscope on Android only', async () => {
  setMissingSensors(DeviceMotion);

  expect(await deviceSensors.isAvailable()).toBe(Platform.OS === 'android');
});

if (Platform.OS === 'android') {
  describe('without a gyroscope', () => {
    beforeEach(() => setMissingSensors(DeviceMotion));

    it('delivers each acceleration with the latest magnetic field', async () => {
      const { onSample } = await startWatching();

      emitMeasurement(Magnetometer, MAGNETIC_FIELD);
      emitMeasurement(Accelerometer, ACCELERATION);

      expect(onSample).toHaveBeenCalledWith({
        kind: 'vectors',
        acceleration: ACCELERATION,
        magneticField: MAGNETIC_FIELD,
      });
    });

    it('delivers nothing before the first magnetic field', async () => {
      const { onSample } = await startWatching();

      emitMeasurement(Accelerometer, ACCELERATION);

      expect(onSample).not.toHaveBeenCalled();
    });

    it('removes both subscriptions on unsubscribe', async () => {
      const { unsubscribe } = await startWatching();
      expect(countSubscriptions()).toBe(2);

      unsubscribe();

      expect(countSubscriptions()).toBe(0);
    });
  });
}
