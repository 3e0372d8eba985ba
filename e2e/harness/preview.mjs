import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, preview } from 'vite';
import { ROOT_DIRECTORY } from '../../scripts/serverEnvironment.mjs';

/**
 * Builds the preview once and serves it on a free port. Unlike Vite's development server, a build
 * loads quickly and never reloads during a test.
 *
 * @returns {Promise<{ previewUrl: string, stop: () => Promise<void> }>}
 */
export async function startPreview(serverUrl) {
  const outDir = mkdtempSync(path.join(tmpdir(), 'leadline-preview-'));
  const config = {
    configFile: path.join(ROOT_DIRECTORY, 'vite.config.mjs'),
    logLevel: 'error',
    mode: 'development',
    define: { 'import.meta.env.VITE_SERVER_URL': JSON.stringify(serverUrl) },
    build: { outDir, emptyOutDir: true },
    preview: { host: '127.0.0.1', port: 0 },
  };
  // React reports its warnings, which fail a flow, only in its development build.
  process.env.NODE_ENV = 'development';
  await build(config);
  const server = await preview(config);

  return {
    previewUrl: server.resolvedUrls.local[0],
    async stop() {
      await server.close();
      rmSync(outDir, { recursive: true });
    },
  };
}
