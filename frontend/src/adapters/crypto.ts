export interface CryptoAdapter {
  createUuid: () => string;
  /** Resolves to lower-case hexadecimal. */
  computeSha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
}
