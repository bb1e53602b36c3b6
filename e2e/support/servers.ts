import path from 'node:path';
import type { InlineConfig } from 'vite';
import { startTemporaryServer } from '../../dev/server/temporaryServer';

export const getViteConfig = (): InlineConfig => ({
  configFile: path.join(__dirname, '../../dev/vite.config.mts'),
  logLevel: 'error',
  build: {
    outDir: process.env.E2E_PREVIEW_DIRECTORY,
    reportCompressedSize: false,
  },
  preview: { port: 0 },
});

/** Serves the built preview in front of a real API, both on free ports. */
export const startServers = async () => {
  const { preview } = await import('vite');
  const apiServer = await startTemporaryServer();
  process.env.API_PORT = new URL(apiServer.apiUrl).port;
  const previewServer = await preview(getViteConfig());
  return {
    ...apiServer,
    previewUrl: previewServer.resolvedUrls!.local[0],
    async stop() {
      await previewServer.close();
      await apiServer.stop();
    },
  };
};

export type Servers = Awaited<ReturnType<typeof startServers>>;
