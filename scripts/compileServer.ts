import { build } from 'esbuild';
import serverManifest from '../server/package.json' with { type: 'json' };

// The domain workspace exports TypeScript source, so only it is bundled.
export const dependencies = Object.fromEntries(
  Object.entries(serverManifest.dependencies).filter(
    ([packageName]) => packageName !== '@domivo/domain',
  ),
);

/** Writes the entry points to server/dist. */
export async function compileServer(): Promise<void> {
  await build({
    entryPoints: ['server/src/main.ts', 'server/src/createAdmin.ts'],
    outdir: 'server/dist',
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
    external: Object.keys(dependencies),
  });
}
