import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

/** Bundles src/main.ts into `outputFile`, which must be in dist/ to find the migrations. */
export async function bundleServer(outputFile: string): Promise<void> {
  await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: ['src/main.ts'],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    sourcemap: true,
    // Workspace packages are TypeScript source, so they are bundled; other dependencies are not.
    external: Object.keys(manifest.dependencies).filter(name => !name.startsWith('@kinbell/')),
  });
}
