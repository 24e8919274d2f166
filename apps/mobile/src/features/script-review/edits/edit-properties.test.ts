import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { createTestScript } from '../../../../test/test-scripts';
import { scriptSchema } from '../../scripts/script';
import { addCharacter, mergeCharacter } from './character-edits';
import {
  deleteLine,
  findMergeConflict,
  insertLine,
  listWords,
  mergeLineWithNext,
  restoreLine,
  splitLine,
  updateLine,
} from './line-edits';
import { mergeSceneWithPrevious, setSceneEnd, setSceneStart, splitScene } from './scene-edits';

const INITIAL_SCRIPT = createTestScript({
  scenes: [
    { title: 'First', startOrder: 1, endOrder: 2 },
    { title: 'Second', startOrder: 3, endOrder: 5 },
  ],
});

function selectCharacterId({ characters }, choice) {
  return [...characters.map(({ id }) => id), null][choice % (characters.length + 1)];
}

// Each edit takes `(script, lineIndex, choice)`, and has no effect where Script review does not offer it.
const SPLIT_AND_MERGE_EDITS = [
  (script, lineIndex, choice) => {
    const words = listWords(script.lines[lineIndex].text);
    const { offset } = words[choice % words.length];
    return offset === 0 ? script : splitLine(script, lineIndex, offset, randomUUID());
  },
  (script, lineIndex) => {
    const canMerge = lineIndex < script.lines.length - 1 && findMergeConflict(script, lineIndex) === null;
    return canMerge ? mergeLineWithNext(script, lineIndex) : script;
  },
];

const ALL_EDITS = [
  ...SPLIT_AND_MERGE_EDITS,
  restoreLine,
  setSceneStart,
  setSceneEnd,
  mergeSceneWithPrevious,
  (script, lineIndex) => splitScene(script, lineIndex, randomUUID()),
  (script, lineIndex) => (script.lines.length > 1 ? deleteLine(script, lineIndex) : script),
  (script, lineIndex) => updateLine(script, lineIndex, { isExcluded: true }),
  (script, lineIndex, choice) => updateLine(script, lineIndex, { characterId: selectCharacterId(script, choice) }),
  (script, lineIndex) =>
    insertLine(script, lineIndex, 'before', { id: randomUUID(), characterId: null, text: 'Rain.' }),
  (script, lineIndex) => insertLine(script, lineIndex, 'after', { id: randomUUID(), characterId: null, text: 'Rain.' }),
  (script, _lineIndex, choice) => addCharacter(script, randomUUID(), `GUARD ${choice}`),
  (script, lineIndex, choice) => {
    const sourceId = script.lines[lineIndex].characterId;
    const targetId = selectCharacterId(script, choice);
    return sourceId === null || sourceId === targetId ? script : mergeCharacter(script, sourceId, targetId);
  },
];

/** Calls `assertScript` with the result of each of many seeded sequences of `edits`. */
function checkEditSequences(edits, assertScript) {
  const sequences = fc.array(fc.tuple(fc.constantFrom(...edits), fc.nat(), fc.nat()), { maxLength: 40, size: 'max' });
  const applyStep = (script, [edit, lineChoice, choice]) => edit(script, lineChoice % script.lines.length, choice);
  fc.assert(
    fc.property(sequences, (steps) => assertScript(steps.reduce(applyStep, INITIAL_SCRIPT))),
    { seed: 4, numRuns: 300 },
  );
}

function listScriptWords({ lines }) {
  return lines.flatMap(({ text }) => text.split(' '));
}

function listSceneLineIndexes({ startLineIndex, endLineIndex }) {
  return Array.from({ length: endLineIndex - startLineIndex + 1 }, (_, offset) => startLineIndex + offset);
}

test('splits and merges keep every word in order', () => {
  checkEditSequences(SPLIT_AND_MERGE_EDITS, (script) => {
    expect(listScriptWords(script)).toEqual(listScriptWords(INITIAL_SCRIPT));
  });
});

test('an edited script satisfies scriptSchema', () => {
  checkEditSequences(ALL_EDITS, (script) => {
    expect(scriptSchema.parse(script)).toEqual(script);
  });
});

test('scenes stay non-empty, ordered, disjoint and within the lines', () => {
  checkEditSequences(ALL_EDITS, ({ scenes, lines }) => {
    const lineIndexesByScene = scenes.map(listSceneLineIndexes);
    const lineIndexes = lineIndexesByScene.flat();

    expect(lineIndexesByScene).not.toContainEqual([]);
    expect(lineIndexes).toEqual([...lines.keys()].filter((lineIndex) => lineIndexes.includes(lineIndex)));
  });
});

test('no line and no role refers to a deleted character', () => {
  checkEditSequences(ALL_EDITS, ({ characters, lines, myCharacterIds }) => {
    const referencedIds = [...myCharacterIds, ...lines.flatMap(({ characterId }) => characterId ?? [])];

    expect(characters.map(({ id }) => id)).toEqual(expect.arrayContaining(referencedIds));
  });
});
