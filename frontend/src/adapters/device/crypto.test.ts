import { deviceCrypto } from './crypto';

jest.mock('expo-crypto', () => {
  const { subtle } = jest.requireActual('node:crypto');
  return { ...jest.requireActual('expo-crypto'), digest: subtle.digest.bind(subtle) };
});

describe('deviceCrypto', () => {
  it('returns the SHA-256 as zero-padded lower-case hexadecimal', async () => {
    const hash = await deviceCrypto.computeSha256(new TextEncoder().encode('abc'));

    expect(hash).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
  });
});
