import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { ROOT_DIRECTORY } from '../paths';
import { startPreviewEnvironment, type PreviewUrls } from '../servers/preview-environment';

declare module 'vitest' {
  interface ProvidedContext {
    previewUrls: PreviewUrls;
  }
}

function buildConsole() {
  if (!existsSync(join(ROOT_DIRECTORY, 'admin/index.html'))) return;
  execFileSync('npm', ['run', 'build'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'pipe',
  });
}

/** The global setup of the browser tests. Returns their teardown. */
export default async function buildWebApps(project: TestProject) {
  if (!process.env.PREVIEW_URL) buildConsole();
  const { urls, close } = await startPreviewEnvironment();
  project.provide('previewUrls', urls);
  return close;
}
