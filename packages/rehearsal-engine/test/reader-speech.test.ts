import { expect, test } from 'vitest';
import { ScriptedRun } from '../dev/scripted-run';

test.each([
  ['Sit down. (softly) Please. [She sits.]', 'Sit down. Please.'],
  ["I said NO, MARA. DON'T.", "I said No, Mara. Don't."],
  ['Call the FBI.', 'Call the FBI.'],
  ['I thought -- no, I knew—all along--', 'I thought, no, I knew, all along'],
  ['-- and then what?', 'and then what?'],
  ['My *mother-in-law* is _here_.', 'My mother-in-law is here.'],
])('speaks %j as %j', (text, expectedText) => {
  expect(new ScriptedRun([`READER: ${text}`]).getSpokenTexts()).toEqual([expectedText]);
});

test('respells a name in any case, as a whole word only', () => {
  const run = new ScriptedRun(["READER: SEAN, is this Sean's seance?"], {
    settings: { pronunciations: { Sean: 'Shawn' } },
  });
  expect(run.getSpokenTexts()).toEqual(["Shawn, is this Shawn's seance?"]);
});

test.each([
  ['inside a line', ['READER: I know. (beat) I always knew.']],
  ['between lines', ['READER: I know.', '(a long pause)', 'READER: I always knew.']],
])('pauses for 1 s at a beat %s', (_position, rows) => {
  const run = new ScriptedRun(rows);
  run.finishUtterance();
  run.advanceTime(1000);
  expect(run.getSpeechCommands()).toMatchObject([
    { text: 'I know.', timeMs: 0 },
    { text: 'I always knew.', timeMs: 1000 },
  ]);
});

test('continues after an utterance that has no callback', () => {
  const run = new ScriptedRun(['READER: Where is it?', 'ACTOR: I sold it.']);
  run.advanceTime(6000);
  expect(run.getView().phase).toBe('actorTurn');
});

test('stops an utterance that has no callback', () => {
  const run = new ScriptedRun(['READER: Where is it?', 'ACTOR: I sold it.']);
  run.advanceTime(6000);
  expect(run.getSpeechCommands().at(-1).type).toBe('stopSpeech');
});

test('gives the reader the time to say a long number', () => {
  const run = new ScriptedRun(['READER: $1,274,863!', 'ACTOR: I can explain.']);
  run.advanceTime(6000);
  expect(run.getView().phase).toBe('readerSpeaking');
});

test.each([
  [1900, 'readerSpeaking'],
  [2000, 'actorTurn'],
])("%i ms into a silent reader's three words, the phase is %s", (elapsedMs, expectedPhase) => {
  const run = new ScriptedRun(['READER: Where is it?', 'ACTOR: I sold it.'], { readerMode: 'silent' });
  run.advanceTime(elapsedMs);
  expect(run.getSpokenTexts()).toEqual([]);
  expect(run.getView().phase).toBe(expectedPhase);
});
