import { vi } from 'vitest';

const TIMEOUT_MS = 60_000;

export function waitUntil<Value>(getValue: () => Value | Promise<Value>) {
  return vi.waitUntil(getValue, { timeout: TIMEOUT_MS });
}
