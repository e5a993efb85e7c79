import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Playwright's global setup. Workers serve the build from `PREVIEW_DIRECTORY`. */
export default async function buildPreview() {
  const { build } = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'replydeck-preview-'));
  await build({ root: 'dev/preview', logLevel: 'error', build: { outDir } });
  process.env.PREVIEW_DIRECTORY = outDir;
  return () => rm(outDir, { recursive: true });
}
