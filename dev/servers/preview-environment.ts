import type { RunningServer } from '@lookabout/backend/src/start-server';
import { seedSampleTown } from '../sample-town/seed-sample-town';
import { buildConsole } from '../scripts/build-console';
import { startExportedPreview } from './exported-preview';
import { startTemporaryBackend } from './temporary-backend';

export interface PreviewUrls {
  previewUrl: string;
  apiUrl: string;
}

interface PreviewEnvironment {
  urls: PreviewUrls;
  close: () => Promise<void>;
}

function getExternalServer(url: string | undefined): RunningServer | null {
  return url ? { url, close: () => Promise.resolve() } : null;
}

/** Starts the preview and a sample-town backend, unless `PREVIEW_URL` and `API_URL` name running ones. */
export async function startPreviewEnvironment(): Promise<PreviewEnvironment> {
  if (!process.env.API_URL) await buildConsole();
  const preview = getExternalServer(process.env.PREVIEW_URL) ?? (await startExportedPreview());
  const backend =
    getExternalServer(process.env.API_URL) ?? (await startTemporaryBackend(seedSampleTown));
  return {
    urls: { previewUrl: preview.url, apiUrl: backend.url },
    async close() {
      await Promise.all([preview.close(), backend.close()]);
    },
  };
}
