import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { createTemporaryDirectory, runPackageBinary } from './workspace';

const bundlePath = join(createTemporaryDirectory(), 'main.jsbundle');
// The command that Xcode and Gradle run for a release build.
const BUNDLE_ARGUMENTS = ['export:embed', '--platform', 'ios', '--dev', 'false', '--bundle-output', bundlePath];

test.each(['', 'http://api.example.com'])('a release build fails with the server address "%s"', async (serverUrl) => {
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', serverUrl);

  await expect(runPackageBinary('expo', BUNDLE_ARGUMENTS)).rejects.toThrow('must start with https://');
});
