import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/**
 * Writes files into a new directory, which is removed when the current test finishes.
 * Returns the path of the first file.
 */
export async function writeTemporaryFiles(contentsByName: Record<string, string | Buffer>) {
  const directory = await mkdtemp(join(tmpdir(), 'lookabout-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, content] of Object.entries(contentsByName)) {
    await writeFile(join(directory, name), content);
  }
  return join(directory, Object.keys(contentsByName)[0]);
}
