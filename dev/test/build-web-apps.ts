import type { TestProject } from 'vitest/node';
import { startPreviewEnvironment, type PreviewUrls } from '../servers/preview-environment';

declare module 'vitest' {
  interface ProvidedContext {
    previewUrls: PreviewUrls;
  }
}

/** The global setup of the browser tests. Returns their teardown. */
export default async function buildWebApps(project: TestProject) {
  const { urls, close } = await startPreviewEnvironment();
  project.provide('previewUrls', urls);
  return close;
}
