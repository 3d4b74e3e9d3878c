import { createEmitter } from './emitter';

export function createFakeSystem(languageCodes = ['en']) {
  const screenReaderChanges = createEmitter<boolean>();
  const backPresses = createEmitter<void>();
  return {
    openUrl: jest.fn(async (_url: string) => {}),
    openSettings: jest.fn(async () => {}),
    shareText: jest.fn(async (_text: string) => {}),
    copyText: jest.fn(async (_text: string) => {}),
    playHaptic: jest.fn(),
    setKeepAwake: jest.fn(),
    watchScreenReader: screenReaderChanges.subscribe,
    setScreenReaderEnabled: screenReaderChanges.emit,
    interceptBackButton: backPresses.subscribe,
    pressBackButton: backPresses.emit,
    getLanguageCodes: jest.fn(() => languageCodes),
  };
}
