import { AppState, type AppStateStatus } from 'react-native';
import { deviceLifecycle } from './lifecycle';

function startWatching(currentState: AppStateStatus = 'active') {
  const remove = jest.fn();
  const onChange = jest.fn();
  AppState.currentState = currentState;
  jest.mocked(AppState.addEventListener).mockReturnValue({ remove });
  const unsubscribe = deviceLifecycle.watchForeground(onChange);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.calls[0];
  return { emitState, onChange, unsubscribe, remove };
}

describe('deviceLifecycle', () => {
  it('reports a launch in the background at once', () => {
    const { onChange } = startWatching('background');

    expect(onChange).toHaveBeenCalledWith(false);
  });

  it.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ] as const)('reports state "%s" as isForeground %s', (state, expected) => {
    const { emitState, onChange } = startWatching();

    emitState(state);

    expect(onChange).toHaveBeenNthCalledWith(2, expected);
  });

  it('removes the native subscription on unsubscribe', () => {
    const { unsubscribe, remove } = startWatching();

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
