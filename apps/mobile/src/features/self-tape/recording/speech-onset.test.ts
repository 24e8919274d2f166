import { findSpeechOnsetSec } from './speech-onset';

// Each list holds one level per second.
test.each([
  ['the first sound, when the transcript is late', [-55, -55, -20, -20, -20, -20, -20], 6, 2],
  ['before the first transcript, when the level misses a whisper', [-55, -55, -54, -53, -53, -53, -20], 4, 2.5],
  ['0, when speech starts with the recording', [-20, -20, -20, -55], 3, 0],
  ['unknown, when the recognizer reports no levels', [], 3, null],
  ['unknown, when the opening words are not recognized', [-55, -20], null, null],
])('the onset is %s', (_description, levelsDb, firstTranscriptSec, expectedSec) => {
  const levels = levelsDb.map((levelDb, timeSec) => ({ levelDb, timeSec }));

  expect(findSpeechOnsetSec({ levels, firstTranscriptSec })).toBe(expectedSec);
});
