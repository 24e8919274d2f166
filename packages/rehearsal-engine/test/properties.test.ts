import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LONG_SPEECH_SENTENCES } from '../dev/long-speech';
import { measureCueDelayMs, ScriptedRun, startActorTurn } from '../dev/scripted-run';
import { createSpeakableText, splitDisplayWords } from '../src/index';

fc.configureGlobal({ seed: 3, numRuns: 60 });

const VOCABULARY = [...new Set(LONG_SPEECH_SENTENCES.join(' ').split(' '))];
const BUTTON_EVENT_TYPES = ['linePressed', 'nextPressed', 'backPressed', 'restartPressed', 'paused', 'resumed'];

const wordsArbitrary = fc.array(fc.constantFrom(...VOCABULARY), { minLength: 2, maxLength: 50, size: 'max' });
const textArbitrary = fc.oneof(
  fc.constantFrom(...LONG_SPEECH_SENTENCES, '...', 'Mm-hmm.', 'I nev--', '(beat)', 'line', '1'.repeat(40)),
  fc.string(),
  fc.string({ unit: 'grapheme' }),
);
const rowsArbitrary = fc.array(
  fc.tuple(fc.constantFrom('ACTOR: ', 'READER: ', ''), textArbitrary).map((parts) => parts.join('')),
  { minLength: 1, maxLength: 5 },
);
const actionsArbitrary = fc.array(
  fc.oneof(
    fc.constantFrom(...BUTTON_EVENT_TYPES).map((type) => ['dispatchEvent', { type }]),
    fc
      .constantFrom('listening', 'tap', 'timed')
      .map((cueMode) => ['dispatchEvent', { type: 'cueModeChanged', cueMode }]),
    fc.tuple(fc.constantFrom('speakWords', 'replaceTranscript'), textArbitrary),
    fc.tuple(fc.constantFrom('advanceTime', 'emitSound'), fc.nat(3000)),
    fc.tuple(fc.constantFrom('finishUtterance', 'restartRecognition')),
  ),
  { maxLength: 15 },
);

function applyActions(run, actions) {
  for (const [methodName, argument] of actions) run[methodName](argument);
}

test('a turn spoken as written cues only at its end, wherever a pause of up to 2.5 s falls', () => {
  fc.assert(
    fc.property(wordsArbitrary, fc.nat(), fc.nat(2500), fc.boolean(), (words, offset, pauseMs, hasLevels) => {
      const pauseIndex = offset % words.length;
      const run = startActorTurn(words.join(' '), { hasLevels });
      run.speakWords(words.slice(0, pauseIndex).join(' '));
      run.advanceTime(pauseMs);
      run.speakWords(words.slice(pauseIndex).join(' '));
      expect(run.getSpokenTexts()).toEqual([]);
      expect(measureCueDelayMs(run)).toBe(500);
    }),
  );
});

test('spokenWordCount follows each word, wherever recognition restarts', () => {
  fc.assert(
    fc.property(wordsArbitrary, fc.nat(), (words, offset) => {
      const restartIndex = offset % words.length;
      const run = startActorTurn(`${words.join(' ')} Goodbye.`);
      run.speakWords(words.slice(0, restartIndex).join(' '));
      run.restartRecognition();
      run.speakWords(words.slice(restartIndex).join(' '));
      expect(run.getView().spokenWordCount).toBe(words.length);
    }),
  );
});

test("a late echo never counts, however many of the reader's last words the actor's line repeats", () => {
  fc.assert(
    fc.property(wordsArbitrary, fc.integer({ min: 1, max: 6 }), fc.nat(1400), (words, wordCount, delayMs) => {
      const sharedText = words.slice(-wordCount).join(' ');
      const run = new ScriptedRun([`READER: ${words.join(' ')}`, `ACTOR: ${sharedText}`]);
      run.speakWords(words.slice(0, -wordCount).join(' '));
      run.finishUtterance();
      run.advanceTime(delayMs);
      run.appendTranscript(sharedText);
      run.advanceTime(3500);
      expect(run.getView()).toMatchObject({ phase: 'actorTurn', spokenWordCount: 0 });
    }),
  );
});

test('a hands-free run finishes by itself after any events', () => {
  fc.assert(
    fc.property(rowsArbitrary, actionsArbitrary, (rows, actions) => {
      const run = new ScriptedRun(rows, { isHandsFree: true });
      applyActions(run, actions);
      run.dispatchEvent({ type: 'cueModeChanged', cueMode: 'listening' });
      run.dispatchEvent({ type: 'resumed' });
      run.advanceTime(rows.length * 25_000);
      expect(run.getView().phase).toBe('finished');
    }),
  );
});

test('a paused run starts no utterance, whatever preceded the pause', () => {
  fc.assert(
    fc.property(rowsArbitrary, actionsArbitrary, textArbitrary, (rows, actions, transcript) => {
      const run = new ScriptedRun(rows);
      applyActions(run, actions);
      run.dispatchEvent({ type: 'paused' });
      const expectedTexts = run.getSpokenTexts();
      run.finishUtterance();
      run.speakWords(transcript);
      run.advanceTime(10_000);
      expect(run.getSpokenTexts()).toEqual(expectedTexts);
    }),
  );
});

test('display words restore their line', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(splitDisplayWords(text.trim()).join('')).toBe(text.trim());
    }),
  );
});

test('speakable text has no double dash', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom('-', '--', ' ', 'no', '*', '(sighs)', '7') }), (text) => {
      expect(createSpeakableText(text, {})).not.toContain('--');
    }),
  );
});
