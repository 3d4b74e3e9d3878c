import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const CLI_PATH = fileURLToPath(new URL('../src/cli/index.ts', import.meta.url));

/** Runs the command line in a child process, on the database at `databaseUrl`. */
export function runCli(databaseUrl: string, cliArguments: string[], stdin = '') {
  return new Promise<{ exitCode: number | null; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', CLI_PATH, ...cliArguments],
      { env: { ...process.env, DATABASE_URL: databaseUrl }, maxBuffer: Infinity },
      (_, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
    child.stdin?.end(stdin);
  });
}
