import fc from 'fast-check';
import { createFileName, suggestBaseName } from './file-names';

function suggestNames(contentNameGroups, nameParts) {
  const clipGroups = contentNameGroups.map((names) => names.map((contentName) => ({ contentName })));
  return clipGroups.map((clips) =>
    suggestBaseName({ actorName: 'First Last', roleNames: ['MARA'], ...nameParts }, clips, clipGroups),
  );
}

describe('a suggested name', () => {
  test.each([
    [['Scene1'], 'First_Last_Mara_Scene1'],
    [['Slate'], 'First_Last_Mara_Slate'],
    [['Slate', 'Scene2'], 'First_Last_Mara_Scene2'],
    [['Scene1', 'Scene2'], 'First_Last_Mara_SelfTape'],
  ])('for the clips %j is %s', (contentNames, expectedName) => {
    expect(suggestNames([contentNames])).toEqual([expectedName]);
  });

  test.each([
    [{ actorName: ' Fïrst  O’Last-Name ' }, 'Fïrst_OLast-Name_Mara_Scene1'],
    [{ actorName: '名 姓' }, '名_姓_Mara_Scene1'],
    [{ roleNames: ['DR. VANCE', 'COP #2'] }, 'First_Last_DrVance-Cop2_Scene1'],
    [{ roleNames: [] }, 'First_Last_Scene1'],
  ])('with %j is %s', (nameParts, expectedName) => {
    expect(suggestNames([['Scene1']], nameParts)).toEqual([expectedName]);
  });

  test('has a take number only if its scene has several files', () => {
    expect(suggestNames([['Scene1'], ['Scene2'], ['Scene1']])).toEqual([
      'First_Last_Mara_Scene1_Take1',
      'First_Last_Mara_Scene2',
      'First_Last_Mara_Scene1_Take2',
    ]);
  });
});

describe('a file name', () => {
  test.each([
    ["Last, First - Mara (Sc. 1) 5'9", "Last, First - Mara (Sc. 1) 5'9.mp4"],
    [' Tape.MP4 ', 'Tape.mp4'],
    ['../../takes/Take_1.mov', '_.._takes_Take_1.mp4'],
    ['50% [final]?', '50_ _final_.mp4'],
    [' . ', 'SelfTape.mp4'],
  ])('for the text "%s" is "%s"', (text, expectedName) => {
    expect(createFileName(text, [])).toBe(expectedName);
  });

  test('that is in use, in any letter case, gets a number', () => {
    expect(createFileName('tape', ['Tape.mp4', 'TAPE_2.mp4'])).toBe('tape_3.mp4');
  });

  test('is one visible path segment of at most 255 bytes, for any text', () => {
    const property = fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (text) => {
      const fileName = createFileName(text, []);

      expect(fileName).toMatch(/^(?!\.)[^/\\:*?"<>|%#\p{Cc}\p{Cs}]+\.mp4$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    });

    fc.assert(property, { seed: 8 });
  });
});
