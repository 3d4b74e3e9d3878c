import { createHash, randomUUID } from 'node:crypto';
import type { CryptoAdapter } from '@/adapters/crypto';

export const nodeCrypto: CryptoAdapter = {
  createUuid: randomUUID,
  computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
};
