import { resolve } from 'node:path';

/** An argument parser for paths. npm runs a script in the project root; `INIT_CWD` is the caller's directory. */
export function resolveCallerPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
