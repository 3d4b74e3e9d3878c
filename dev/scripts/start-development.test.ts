import { spawnSync } from 'node:child_process';
import { describe, expect, it } from 'vitest';
import { ROOT_DIRECTORY } from '../paths';
import { probePort } from '../servers/probe-port';

describe('npm run dev', () => {
  it('fails with one line that names DATABASE_URL when PostgreSQL is unreachable', async () => {
    const databaseUrl = `postgres://127.0.0.1:${await probePort(0)}/lookabout_dev`;

    const result = spawnSync('npm', ['run', '--silent', 'dev'], {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, DATABASE_URL: databaseUrl },
      encoding: 'utf8',
    });

    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^.*DATABASE_URL.*\n$/),
    });
  });
});
