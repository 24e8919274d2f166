import { createRun, flushPromises, speakTurn, startRun } from '../../../test/controller-driver';
import { createTestScript } from '../../../test/test-scripts';

test("speaks with the character's voice and the configured speed and volume", async () => {
  const run = await startRun({ configuration: { settings: { readerSpeed: 1.2 }, readerVolume: 0.4 } });

  expect(run.speechSynthesizer.utterances).toEqual([
    { text: 'You came back for something.', voiceId: 'en-gb-tenor', speed: 1.2, volume: 0.4 },
  ]);
});

test('continues after an utterance that has no callback', async () => {
  const run = await startRun();

  run.clock.advanceTime(15_000);

  expect(run.getView().phase).toBe('actorTurn');
});

test('keeps the progress when the transcript resets in mid-speech', async () => {
  const run = await startRun({ startLineIndex: 1 });
  speakTurn(run, 'I came back because you kept');

  run.speechRecognizer.resetTranscript();
  speakTurn(run, 'the key');

  expect(run.getView()).toMatchObject({ currentLineIndex: 1, spokenWordCount: 8 });
});

test("continues after the phone's clock is set back", async () => {
  const run = await startRun({ startLineIndex: 3 });
  const { getTimeMs } = run.clock;
  run.clock.getTimeMs = () => getTimeMs() - 3_600_000;

  speakTurn(run, 'And did it hold');

  expect(run.getView().currentLineIndex).toBe(4);
});

test('stays silent when it is stopped while the microphone opens', async () => {
  const run = createRun();

  run.controller.startRun();
  await run.controller.stopRun();
  await flushPromises();

  expect(run.speechSynthesizer.utterances).toEqual([]);
});

test.each([
  ['tap', 2],
  ['listening', 3],
])('with cueMode %s, moves from the start of a turn of two lines to line index %d', async (cueMode, expectedIndex) => {
  const { lines, myCharacterIds } = createTestScript({
    lines: [
      ['MARA', 'I kept it.'],
      [null, '(beat)'],
      ['MARA', 'All winter.'],
      ['DEV', 'I know.'],
    ],
  });
  const run = await startRun({ lines, myCharacterIds, configuration: { cueMode } });

  run.controller.moveForward();

  expect(run.getView().currentLineIndex).toBe(expectedIndex);
});
