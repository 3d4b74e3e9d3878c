import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { Platform } from 'react-native';
import { deviceCamera } from './camera';

jest.mock('expo-camera', () => {
  const { Component } = jest.requireActual('react');
  class MockCameraView extends Component {
    async getAvailableLensesAsync() {
      return [];
    }
    render() {
      return null;
    }
  }
  return {
    CameraView: MockCameraView,
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  };
});

async function emitCameraEvent(eventName: 'cameraReady' | 'mountError', lenses: string[]) {
  const onUnavailable = jest.fn();
  jest.spyOn(CameraView.prototype, 'getAvailableLensesAsync').mockResolvedValue(lenses);
  render(<deviceCamera.Preview onUnavailable={onUnavailable} />);
  await act(async () => fireEvent(screen.UNSAFE_getByType(CameraView), eventName));
  return onUnavailable;
}

describe('deviceCamera', () => {
  it('reads the permission', async () => {
    jest
      .mocked(Camera.getCameraPermissionsAsync)
      .mockResolvedValue({ status: 'denied' } as PermissionResponse);

    expect(await deviceCamera.getPermission()).toBe('denied');
  });

  it('returns the result of the permission dialog', async () => {
    jest
      .mocked(Camera.requestCameraPermissionsAsync)
      .mockResolvedValue({ status: 'granted' } as PermissionResponse);

    expect(await deviceCamera.requestPermission()).toBe('granted');
  });

  it('reports a mount error as unavailable', async () => {
    const onUnavailable = await emitCameraEvent('mountError', ['Back Camera']);

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('accepts a ready camera with a lens', async () => {
    const onUnavailable = await emitCameraEvent('cameraReady', ['Back Camera']);

    expect(onUnavailable).not.toHaveBeenCalled();
  });

  it('reports an empty lens list as unavailable on iOS only', async () => {
    const onUnavailable = await emitCameraEvent('cameraReady', []);

    expect(onUnavailable).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });
});
