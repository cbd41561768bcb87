import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';

import { bundleServer } from '../../apps/server/bundleServer';

/** Bundles `entryFile` as the production build does. It starts much faster than under tsx. */
export async function createTestBundle(entryFile: string) {
  const path = resolve(`apps/server/dist/test-${randomUUID()}.js`);
  await bundleServer(entryFile, path);
  return { path, remove: () => Promise.all([rm(path), rm(`${path}.map`)]) };
}
