import { execFileSync } from 'node:child_process';

import { EXPO_VARIABLES } from '../../dev/settings';

/** Builds the browser preview into dev/dist. */
export default function exportPreview() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: 'dev',
    stdio: 'pipe',
    env: { ...process.env, ...EXPO_VARIABLES, NODE_ENV: 'production' },
  });
}
