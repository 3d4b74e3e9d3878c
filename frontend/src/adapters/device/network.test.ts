import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createDeviceNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
  addEventListener: jest.fn(),
}));

const API_URL = 'https://guide.example';

function buildNetInfoState(overrides: object) {
  return {
    isConnected: true,
    isInternetReachable: true,
    details: null,
    ...overrides,
  } as NetInfoState;
}

function readState(overrides: object) {
  jest.mocked(NetInfo.fetch).mockResolvedValue(buildNetInfoState(overrides));
  return createDeviceNetwork(API_URL).getState();
}

describe('createDeviceNetwork', () => {
  it("tests reachability against the backend's health endpoint", () => {
    createDeviceNetwork(API_URL);

    expect(NetInfo.configure).toHaveBeenCalledWith({ reachabilityUrl: `${API_URL}/health` });
  });

  it('is offline without a connection', async () => {
    expect(await readState({ isConnected: false })).toMatchObject({ isOnline: false });
  });

  it('is online while the connection is unknown', async () => {
    expect(await readState({ isConnected: null })).toMatchObject({ isOnline: true });
  });

  it('stays online while the backend is unreachable', async () => {
    expect(await readState({ isInternetReachable: false })).toMatchObject({ isOnline: true });
  });

  it('reports an expensive connection as metered', async () => {
    const state = await readState({ details: { isConnectionExpensive: true } });

    expect(state.isMetered).toBe(true);
  });

  it('reports a change of the connection', () => {
    const onChange = jest.fn();
    createDeviceNetwork(API_URL).watchState(onChange);
    const [emitState] = jest.mocked(NetInfo.addEventListener).mock.calls[0];

    emitState(buildNetInfoState({ isConnected: false }));

    expect(onChange).toHaveBeenCalledWith(expect.objectContaining({ isOnline: false }));
  });
});
