import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

const SOURCE_DIRECTORY = join(import.meta.dirname, '../src');

/** Runs a file of `src/` with its arguments in a process that has only the given `environment`. */
export function spawnEntryPoint(commandLine: string[], environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...commandLine], {
    cwd: SOURCE_DIRECTORY,
    env: environment,
  });
  onTestFinished(() => void child.kill('SIGKILL'));

  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const completion = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { child, output, completion };
}
