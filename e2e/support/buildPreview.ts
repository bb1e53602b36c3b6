import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getViteConfig } from './servers';

/** The global setup: one production build for all workers. Returns the teardown. */
export default async function buildPreview() {
  const { build } = await import('vite');
  const directory = await mkdtemp(path.join(tmpdir(), 'obsteady-preview-'));
  process.env.E2E_PREVIEW_DIRECTORY = directory;
  await build(getViteConfig());
  return () => rm(directory, { recursive: true });
}
