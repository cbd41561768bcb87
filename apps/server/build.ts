import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

// Workspace packages are TypeScript source, so they are bundled; other dependencies are not.
await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter(name => !name.startsWith('@kinbell/')),
  logLevel: 'info',
});
