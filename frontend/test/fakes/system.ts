export function createFakeSystem(languageCodes = ['en']) {
  return {
    openUrl: jest.fn(async (_url: string) => {}),
    openSettings: jest.fn(async () => {}),
    shareText: jest.fn(async (_text: string) => {}),
    copyText: jest.fn(async (_text: string) => {}),
    playHaptic: jest.fn(),
    setKeepAwake: jest.fn(),
    isScreenReaderEnabled: jest.fn(async () => false),
    getLanguageCodes: jest.fn(() => languageCodes),
  };
}
