import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

/** Where `npm run dev` starts the backend. */
const DEVELOPMENT_BACKEND_URL = 'http://127.0.0.1:3000';
const MAX_BUNDLE_SIZE_KB = 1300;

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  // With one bundle, a tab that stays open during a server update never requests a removed chunk.
  build: { chunkSizeWarningLimit: MAX_BUNDLE_SIZE_KB },
  server: { proxy: { '^/(admin/api/|(?!admin))': DEVELOPMENT_BACKEND_URL } },
});
