import fc from 'fast-check';
import { expect, test } from 'vitest';
import { measureCueDelayMs, ScriptedRun } from '../dev/scripted-run';

const CUE_PAUSE_MS = 500;
const DRAMATIC_PAUSE_MS = 2000;
const FINAL_RESULT_DELAY_MS = 1600;

// A dramatic pause separates the `phrases` of a reply.
const EXCHANGES = [
  { readerText: 'Where are the letters?', actorText: 'I burned the lot.', phrases: ['I burned the', 'lot'] },
  { readerText: 'No, you never did.', actorText: 'No.', phrases: ['no'] },
  { readerText: 'How many were there?', actorText: 'Thirty-one.', phrases: ['31'] },
  { readerText: 'I think you should go home.', actorText: 'I miss you.', phrases: ['I', 'miss you'] },
  { readerText: 'Ask the landlord.', actorText: 'Mr. Okafor?', phrases: ['mister Okafor'] },
  { readerText: 'He says that we are finished.', actorText: 'We are finished.', phrases: ['we are finished'] },
  { readerText: 'Hold the line.', actorText: 'You cut the line.', phrases: ['you cut the line'] },
  { readerText: 'Say something.', actorText: 'I wanna leave. (beat) Now.', phrases: ['I want to leave now'] },
  { readerText: 'Ты меня слышишь?', actorText: 'Да, я тебя слышу.', phrases: ['да я тебя слышу'] },
];

/** The echo's last word arrives late and misrecognized, and the final result corrects it. */
function playReaderLine(run, text, echoDelayMs) {
  const words = text.split(' ');
  run.speakWords(words.slice(0, -1).join(' '));
  run.finishUtterance();
  run.advanceTime(echoDelayMs);
  const finalTranscript = `${run.getTranscript()} ${words.at(-1)}`;
  run.appendTranscript('then');
  run.advanceTime(FINAL_RESULT_DELAY_MS);
  run.replaceTranscript(finalTranscript);
}

function speakPhrases(run, [firstPhrase, ...laterPhrases]) {
  run.speakWords(firstPhrase);
  for (const phrase of laterPhrases) {
    run.advanceTime(DRAMATIC_PAUSE_MS);
    run.speakWords(phrase);
  }
}

test('every turn of a scene with one cumulative transcript cues after the cue pause', () => {
  const exchangesArbitrary = fc.shuffledSubarray(EXCHANGES, { minLength: EXCHANGES.length });
  fc.assert(
    fc.property(exchangesArbitrary, fc.nat(1000), fc.boolean(), (exchanges, echoDelayMs, hasLevels) => {
      const rows = exchanges.flatMap(({ readerText, actorText }) => [`READER: ${readerText}`, `ACTOR: ${actorText}`]);
      const run = new ScriptedRun(rows, { hasLevels });
      for (const { readerText, phrases } of exchanges) {
        playReaderLine(run, readerText, echoDelayMs);
        speakPhrases(run, phrases);
        expect(measureCueDelayMs(run)).toBe(CUE_PAUSE_MS);
      }
    }),
    { seed: 3, numRuns: 20 },
  );
});
