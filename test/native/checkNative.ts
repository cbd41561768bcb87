// Checks the parts of a release build that need neither the Android SDK nor Xcode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { EXPO_VARIABLES } from '../../dev/settings';

const TARGETS = [
  { app: 'tablet', platform: 'android' },
  { app: 'family', platform: 'android' },
  { app: 'family', platform: 'ios' },
];
type Target = (typeof TARGETS)[number];

const SERVER_URL = 'https://kinbell.example';
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

function runCommand({ app }: Target, commandArguments: string[], serverUrl = SERVER_URL) {
  return execFileSync('npx', commandArguments, {
    cwd: join('apps', app),
    env: {
      ...process.env,
      ...EXPO_VARIABLES,
      NODE_ENV: 'production',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_SERVER_URL: serverUrl,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function runAutolinking(target: Target, command: string) {
  const platform = command === 'resolve' && target.platform === 'ios' ? 'apple' : target.platform;
  return JSON.parse(
    runCommand(target, ['expo-modules-autolinking', command, '--json', '--platform', platform])
  );
}

function listLinkedPackages(target: Target): string[] {
  const expoModules: { packageName: string }[] = runAutolinking(target, 'resolve').modules;
  return [
    ...expoModules.map(({ packageName }) => packageName),
    ...Object.keys(runAutolinking(target, 'react-native-config').dependencies),
  ];
}

function exportBundle(target: Target, serverUrl: string) {
  const { platform } = target;
  const outputDirectory = mkdtempSync(join(tmpdir(), 'kinbell-bundle-'));
  const readOutput = (path: string) => readFileSync(join(outputDirectory, path));
  try {
    runCommand(
      target,
      ['expo', 'export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory],
      serverUrl
    );
    const { bundle } = JSON.parse(readOutput('metadata.json').toString()).fileMetadata[platform];
    const modulePaths: string[] = JSON.parse(readOutput(`${bundle}.map`).toString()).sources;
    return { bytecode: readOutput(bundle), modulePaths };
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

/** Returns the packages among `modulePaths` that have native source for `platform`. */
function listNativePackages(modulePaths: string[], platform: string) {
  const packageDirectories = new Set(
    modulePaths.flatMap(path => /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? [])
  );
  return [...packageDirectories]
    .filter(directory => existsSync(join(directory, platform)))
    .map(directory => directory.replace(/.*node_modules\//, ''));
}

function checkTarget(target: Target) {
  assert.deepEqual(runAutolinking(target, 'verify').duplicates, []);

  const { bytecode, modulePaths } = exportBundle(target, SERVER_URL);
  assert.equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC_NUMBER, 'expected Hermes bytecode');
  assert(bytecode.includes(SERVER_URL), `the bundle lacks the server URL ${SERVER_URL}`);
  // The checks below rely on paths that start at the repository root.
  assert(modulePaths.includes(`/apps/${target.app}/index.ts`), 'the bundle lacks its entry point');

  const developmentModules = modulePaths.filter(path =>
    /^\/(dev|test|bench)\/|\.test\.tsx?$|\/react-native-web\//.test(path)
  );
  assert.deepEqual({ developmentModules }, { developmentModules: [] });

  const linkedPackages = listLinkedPackages(target);
  const nativePackages = listNativePackages(modulePaths, target.platform);
  const unlinkedPackages = nativePackages.filter(name => !linkedPackages.includes(name));
  assert.deepEqual({ unlinkedPackages }, { unlinkedPackages: [] });

  const megabyteCount = (bytecode.length / 1e6).toFixed(1);
  console.log(
    `  ${megabyteCount} MB, ${modulePaths.length} modules, ${nativePackages.length} native packages`
  );
}

for (const target of TARGETS) {
  console.log(`Checking ${target.app} for ${target.platform}`);
  assert.throws(
    () => exportBundle(target, 'http://kinbell.example'),
    /EXPO_PUBLIC_SERVER_URL must be an https/
  );
  checkTarget(target);
}
