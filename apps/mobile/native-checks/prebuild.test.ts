import { createHash } from 'node:crypto';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { extname, join } from 'node:path';
import { PNG } from 'pngjs';
import { beforeAll, expect, test } from 'vitest';
import {
  APP_DIRECTORY,
  createTemporaryDirectory,
  NODE_MODULES_DIRECTORY,
  readText,
  runCommand,
  runPackageBinary,
} from './workspace';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];
const XCODE_OBJECT_ID = /\b[0-9A-F]{24}\b/g;
const prebuildDirectory = createTemporaryDirectory();

/** Omits what differs between equal projects: Xcode's random object ids, and the PNG compression of a Node version. */
function readComparableContent(path) {
  switch (extname(path)) {
    case '.pbxproj':
      return readText(path).replace(XCODE_OBJECT_ID, 'OBJECT_ID');
    case '.png':
      return createHash('sha256')
        .update(PNG.sync.read(readFileSync(path)).data)
        .digest('hex');
    default:
      return readFileSync(path, 'latin1');
  }
}

async function readNativeProject(appDirectory, platformName) {
  const args = ['ls-files', '--cached', '--others', '--exclude-standard', platformName];
  const paths = (await runCommand('git', args, appDirectory)).trim().split('\n');
  return Object.fromEntries(paths.map((path) => [path, readComparableContent(join(appDirectory, path))]));
}

beforeAll(async () => {
  for (const path of PREBUILD_INPUTS) {
    cpSync(join(APP_DIRECTORY, path), join(prebuildDirectory, path), { recursive: true });
  }
  symlinkSync(NODE_MODULES_DIRECTORY, join(prebuildDirectory, 'node_modules'));
  await runPackageBinary('expo', ['prebuild', '--no-install'], prebuildDirectory);
  await runCommand('git', ['init'], prebuildDirectory);
});

test.each(['ios', 'android'])('the committed %s project equals a new prebuild', async (platformName) => {
  const expectedFiles = await readNativeProject(prebuildDirectory, platformName);

  expect(await readNativeProject(APP_DIRECTORY, platformName)).toEqual(expectedFiles);
});
