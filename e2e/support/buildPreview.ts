import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, mergeConfig } from 'vite';
import { BUILD_CONFIG } from '../../dev/preview/viteConfig';

/** Builds the preview once. Workers read it from PREVIEW_BUILD_DIRECTORY. */
export default async function buildPreview() {
  const outDir = await mkdtemp(path.join(tmpdir(), 'domivo-preview-'));
  await build(mergeConfig(BUILD_CONFIG, { build: { outDir } }));
  process.env.PREVIEW_BUILD_DIRECTORY = outDir;
  return () => rm(outDir, { recursive: true });
}
