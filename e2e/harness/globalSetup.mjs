import { startPreview } from './preview.mjs';
import { startStack } from './stack.mjs';

/** Starts the preview, and a server stack unless E2E_SERVER_URL names a running one. */
export default async function startServers() {
  const stack = process.env.E2E_SERVER_URL ? null : await startStack();
  process.env.E2E_SERVER_URL ??= stack.serverUrl;

  const preview = await startPreview(process.env.E2E_SERVER_URL).catch(async (error) => {
    await stack?.stop();
    throw error;
  });
  process.env.E2E_PREVIEW_URL = preview.previewUrl;

  return () => Promise.all([preview.stop(), stack?.stop()]);
}
