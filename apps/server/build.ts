import { bundleServer } from './bundleServer';

await bundleServer('src/main.ts', 'dist/main.js');
