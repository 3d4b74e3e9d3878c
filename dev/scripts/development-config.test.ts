import { describe, expect, it, vi } from 'vitest';
import { parseDevelopmentConfig } from './development-config';

vi.mock('node:os', () => ({
  networkInterfaces: () => ({
    lo: [{ family: 'IPv4', internal: true, address: '127.0.0.1' }],
    wlan0: [{ family: 'IPv4', internal: false, address: '192.0.2.20' }],
  }),
}));

function buildConfig(environment = {}) {
  return parseDevelopmentConfig({ SMTP_URL: 'smtp://mail.invalid', ...environment });
}

describe('parseDevelopmentConfig', () => {
  it('listens on loopback by default', () => {
    expect(buildConfig()).toMatchObject({ host: '127.0.0.1', port: 3000 });
  });

  it('derives the public URL from HOST and PORT', () => {
    expect(buildConfig({ HOST: '192.0.2.7', PORT: '3001' }).publicBaseUrl).toBe(
      'http://192.0.2.7:3001',
    );
  });

  it('publishes the local network address for HOST 0.0.0.0', () => {
    expect(buildConfig({ HOST: '0.0.0.0' }).publicBaseUrl).toBe('http://192.0.2.20:3000');
  });
});
