import { expect, test } from 'vitest';
import { LONG_SPEECH_SENTENCES } from '../dev/long-speech';
import { measureCueDelayMs, startActorTurn } from '../dev/scripted-run';

const TEXT = 'I waited at the station for three hours. Nobody came to meet me. So I walked home in the rain.';
const LONG_SPEECH = LONG_SPEECH_SENTENCES.join(' ');

test.each([
  ['a paraphrase', 'I was at the station for like three hours no one showed up so I walked home in the rain'],
  ['a skipped sentence', 'I waited at the station for three hours so I walked home in the rain'],
  ['a restart', `I waited at the station for sorry once more ${TEXT}`],
  ['speech before the line', `okay here we go is this thing on ${TEXT}`],
  ['an aside', 'I waited at the station quiet Buster get off the sofa for three hours so I walked home in the rain'],
  ['an ad-lib after the ending', `${TEXT} thanks very much for asking by the way`],
])('cues at the ending despite %s', (_deviation, transcript) => {
  const run = startActorTurn(TEXT);
  run.speakWords(transcript);
  expect(measureCueDelayMs(run)).toBe(500);
});

test.each([
  ['a paraphrased ending', 'I waited at the station for three hours nobody came to meet me so I took a taxi back'],
  ['an ad-lib that repeats the first words', `${TEXT} I waited at the station`],
])('cues within 3 s of %s', (_deviation, transcript) => {
  const run = startActorTurn(TEXT);
  run.speakWords(transcript);
  expect(measureCueDelayMs(run)).toBe(2900);
});

test.each([
  ['unrelated speech', 'could somebody please switch off the dishwasher because it keeps beeping'],
  ['an aside early in the line', 'I waited at the oh what comes next'],
  [
    'a restart near the end',
    'I waited at the station for three hours nobody came to meet me so I walked I waited at the station',
  ],
])('keeps waiting after %s', (_deviation, transcript) => {
  const run = startActorTurn(TEXT);
  run.speakWords(transcript);
  expect(measureCueDelayMs(run)).toBeNull();
});

test.each([
  ['I waited at', 3],
  ['I waited at hold on the kettle is boiling', 3],
  ['I waited at the station for three hours so I walked home', 17],
  ['I waited at the station for three hours I waited at', 3],
])('after %j, spokenWordCount is %i', (transcript, expectedCount) => {
  const run = startActorTurn(TEXT);
  run.speakWords(transcript);
  expect(run.getView().spokenWordCount).toBe(expectedCount);
});

test('follows a skip of several sentences in a long speech', () => {
  const run = startActorTurn(LONG_SPEECH);
  run.speakWords([...LONG_SPEECH_SENTENCES.slice(0, 5), ...LONG_SPEECH_SENTENCES.slice(-2)].join(' '));
  expect(measureCueDelayMs(run)).toBe(500);
});

test('follows a restart of a long speech', () => {
  const run = startActorTurn(LONG_SPEECH);
  run.speakWords([...LONG_SPEECH_SENTENCES.slice(0, 5), LONG_SPEECH_SENTENCES[0]].join(' '));
  expect(run.getView().spokenWordCount).toBe(17);
});
