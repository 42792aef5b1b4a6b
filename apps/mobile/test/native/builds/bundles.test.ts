import { mkdtemp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  devProjectDirectory,
  runCommand,
  serverUrl,
  storeProjectDirectory,
  temporaryDirectory,
} from './expo-cli';

const hermesMagicNumber = 0x1f1903c103bc1fc6n;

/** Returns the bundle's bytes, and the paths of this repository's files in its source map. */
async function exportBundle(projectDirectory, platform) {
  const outputDirectory = await mkdtemp(path.join(temporaryDirectory, 'export-'));
  const readOutput = (fileName) => readFile(path.join(outputDirectory, fileName));
  try {
    const options = ['--platform', platform, '--source-maps', '--output-dir', outputDirectory];
    await runCommand(projectDirectory, ['expo', 'export', ...options]);
    const bundlePath = JSON.parse(await readOutput('metadata.json')).fileMetadata[platform].bundle;
    const { sources } = JSON.parse(await readOutput(`${bundlePath}.map`));
    return {
      bytes: await readOutput(bundlePath),
      sourcePaths: sources.filter((source) => !source.includes('node_modules/')),
    };
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

function listToolingPaths({ sourcePaths }) {
  return sourcePaths.filter((sourcePath) => /^\/?(dev|e2e|bench)\/|\/test\//.test(sourcePath));
}

describe.each(['ios', 'android'])('the store bundle for %s', (platform) => {
  let bundle;
  beforeAll(async () => {
    bundle = await exportBundle(storeProjectDirectory, platform);
  });

  test('is Hermes bytecode', () => {
    expect(bundle.bytes.readBigUInt64LE()).toBe(hermesMagicNumber);
  });

  test('calls the server at EXPO_PUBLIC_SERVER_URL', () => {
    expect(bundle.bytes.includes(serverUrl)).toBe(true);
  });

  test('holds the real adapters', () => {
    expect(bundle.sourcePaths).toContain('/apps/mobile/src/adapters/platform-services.ts');
  });

  test('holds no stand-in', () => {
    expect(listToolingPaths(bundle)).toEqual([]);
  });

  test('holds no browser file', () => {
    expect(bundle.sourcePaths.filter((sourcePath) => sourcePath.includes('.web.'))).toEqual([]);
  });
});

test('the same check finds the stand-in in the dev bundle', async () => {
  const bundle = await exportBundle(devProjectDirectory, 'ios');

  expect(listToolingPaths(bundle)).toContain('/dev/mobile/sandbox-purchase-provider.ts');
});
