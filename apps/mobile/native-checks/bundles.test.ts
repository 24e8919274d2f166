import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { createTemporaryDirectory, readText, runPackageBinary } from './workspace';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const outputDirectory = createTemporaryDirectory();

function getBundlePath(platformName) {
  const { fileMetadata } = JSON.parse(readText(outputDirectory, 'metadata.json'));
  return join(outputDirectory, fileMetadata[platformName].bundle);
}

function listProjectSources(platformName) {
  const { sources } = JSON.parse(readText(`${getBundlePath(platformName)}.map`));
  return sources.filter((sourcePath) => !sourcePath.includes('node_modules/'));
}

beforeAll(async () => {
  await runPackageBinary('expo', ['export', '--source-maps', '--output-dir', outputDirectory]);
});

describe.each(['ios', 'android'])('the %s bundle', (platformName) => {
  test('is Hermes bytecode', () => {
    expect(readFileSync(getBundlePath(platformName)).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test('contains the adapters', () => {
    expect(listProjectSources(platformName)).toContainEqual(
      expect.stringContaining('/src/adapters/speech-recognizer.ts'),
    );
  });

  test('contains no fake, test or preview file', () => {
    const sourcePaths = listProjectSources(platformName);

    expect(sourcePaths.filter((sourcePath) => /\/(dev|test|preview)\/|\.test\./.test(sourcePath))).toEqual([]);
  });
});
