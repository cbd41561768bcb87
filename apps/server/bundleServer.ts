import { build, stop } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

/** Bundles `entryFile` into `outputFile`, which must be in dist/ to find the migrations. */
export async function bundleServer(entryFile: string, outputFile: string): Promise<void> {
  await build({
    entryPoints: [entryFile],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    sourcemap: true,
    // Workspace packages are TypeScript source, so they are bundled; other dependencies are not.
    external: Object.keys(manifest.dependencies).filter(name => !name.startsWith('@kinbell/')),
  });
  // Otherwise esbuild's child process lives as long as the caller, such as a test worker.
  await stop();
}
