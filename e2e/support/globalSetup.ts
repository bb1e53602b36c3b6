import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startTemporaryServer } from '../../dev/server/temporaryServer';

/** Serves a production build of the preview in front of the real API. Workers inherit the URLs. */
export default async function startServers(): Promise<() => Promise<void>> {
  const { build, preview } = await import('vite');
  const apiServer = await startTemporaryServer();
  process.env.API_PORT = new URL(apiServer.apiUrl).port;

  const outDir = await mkdtemp(path.join(tmpdir(), 'obsteady-preview-'));
  const config = {
    configFile: path.join(__dirname, '../../dev/vite.config.mts'),
    logLevel: 'error',
    build: { outDir, reportCompressedSize: false },
    preview: { port: 0 },
  } as const;
  await build(config);
  const previewServer = await preview(config);

  process.env.E2E_API_URL = apiServer.apiUrl;
  process.env.E2E_DATABASE_URL = apiServer.databaseUrl;
  process.env.E2E_PREVIEW_URL = previewServer.resolvedUrls?.local[0];

  return async () => {
    await previewServer.close();
    await apiServer.stop();
    await rm(outDir, { recursive: true });
  };
}
