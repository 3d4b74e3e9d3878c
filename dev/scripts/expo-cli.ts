import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ROOT_DIRECTORY } from '../paths';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

interface ExpoCommand {
  workspace: 'frontend' | 'dev';
  args: string[];
  environment?: Record<string, string>;
}

function getProcessOptions({ workspace, environment }: ExpoCommand): {
  cwd: string;
  env: NodeJS.ProcessEnv;
} {
  return {
    cwd: join(ROOT_DIRECTORY, workspace),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  };
}

/** Resolves to the standard output. Rejects with the error output if the exit code is not 0. */
export async function runExpo(command: ExpoCommand): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...command.args], {
    ...getProcessOptions(command),
    maxBuffer: MAX_OUTPUT_BYTES,
  }).catch(({ message }: Error) => {
    // The original error would print the output again in its `stdout` and `stderr` properties.
    throw new Error(message);
  });
  return stdout;
}

/** The process prints to this terminal, but reads no input from it. */
export function spawnExpo(command: ExpoCommand): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...command.args], {
    ...getProcessOptions(command),
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
