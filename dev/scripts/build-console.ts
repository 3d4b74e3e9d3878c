import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { ROOT_DIRECTORY } from '../paths';

/** Writes admin/dist, which the backend serves at /admin. */
export async function buildConsole(): Promise<void> {
  await promisify(exec)('npm run build', {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production' },
  });
}
