import { expect, test } from 'vitest';
import { createFixtureFiles } from '../test/inspect-video';
import { findFormatDifference } from './video-format';
import { readVideoFormat } from './video-input';

test.each([
  ['landscape.mp4', null],
  ['portrait.mov', 'orientation'],
  ['large.mp4', 'resolution'],
  ['stereo.mp4', 'audio'],
  ['no-audio.mp4', 'audio'],
  ['main-profile.mp4', 'encoding'],
])('the difference between landscape.mov and %s is %s', async (otherPath, expectedDifference) => {
  const { fileAccess } = createFixtureFiles();

  const formats = await Promise.all(['landscape.mov', otherPath].map((path) => readVideoFormat(fileAccess, path)));

  expect(findFormatDifference(formats)).toBe(expectedDifference);
});
